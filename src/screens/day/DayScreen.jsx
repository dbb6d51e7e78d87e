import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailHeader from '../../components/DetailHeader';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { useFormatters } from '../../context/DeviceContext';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useGetDayRecordsQuery } from '../../store/historyApi';
import DayContent from './components/DayContent';

const SKELETON_HEIGHTS = [104, 640];

const DayScreen = ({ navigation, route }) => {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useFocusedQuery(useGetDayRecordsQuery, date);

  return (
    <Screen
      isScrollable={false}
      header={
        <DetailHeader title={formatDay(date, 'medium')}>
          <IconButton
            icon={faPlus}
            label={t('day.addEntry')}
            onPress={() => navigation.navigate('NewEntry', { date })}
          />
        </DetailHeader>
      }
    >
      <View className="flex-1 px-4 pt-1">
        <QueryContent queries={[query]} skeletonHeights={SKELETON_HEIGHTS}>
          {dayRecords => <DayContent dayRecords={dayRecords} />}
        </QueryContent>
      </View>
    </Screen>
  );
};

export default DayScreen;
