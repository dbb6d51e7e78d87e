import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import DayBar from '../../../components/DayBar';
import IconButton from '../../../components/IconButton';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { addDays } from '../../../domain/localTime';
import { getDayBarSegments } from '../../../utils/getDayBarSegments';
import DayClockNotes from './DayClockNotes';
import DayPartTotals from './DayPartTotals';

const CARD_STYLE = { zIndex: 1, paddingTop: 4, paddingBottom: 12 };

/** `children` are drawn over the 24-hour bar. */
const DayOverviewCard = ({ dayModel: { day, slices, catalog }, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const { todayDate } = useDevice();

  const handleMove = dayCount =>
    navigation.setParams({ date: addDays(day.date, dayCount) });

  return (
    <Card style={[theme.elevations.floating, CARD_STYLE]}>
      <View className="-mx-3.5 flex-row items-center">
        <IconButton
          icon={faChevronLeft}
          variant="plain"
          label={t('day.previous')}
          onPress={() => handleMove(-1)}
        />
        <View className="flex-1">
          <DayBar
            height={14}
            segments={getDayBarSegments(slices, catalog, theme)}
          >
            {children}
          </DayBar>
        </View>
        <IconButton
          icon={faChevronRight}
          variant="plain"
          label={t('day.next')}
          disabled={day.date >= todayDate}
          onPress={() => handleMove(1)}
        />
      </View>
      <DayPartTotals slices={slices} />
      <DayClockNotes day={day} slices={slices} />
    </Card>
  );
};

export default DayOverviewCard;
