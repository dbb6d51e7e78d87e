import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useDevice } from '../../context/DeviceContext';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useGetFocusDayQuery } from '../../store/focusApi';
import FocusContent from './components/FocusContent';
import { formatFocusCaption } from './formatFocusCaption';
import { useDialSize } from './hooks/useDialSize';

const SKELETON_HEIGHTS = { linkedActivity: 92, controls: 54, goalCard: 108 };

const FocusScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { todayDate } = useDevice();
  const dialSize = useDialSize();
  const query = useFocusedQuery(useGetFocusDayQuery, todayDate);

  const header = (
    <ScreenHeader
      title={t('tabs.focus')}
      caption={
        query.data ? formatFocusCaption(query.data) : t('focus.caption.loading')
      }
    >
      <IconButton
        icon={faSliders}
        label={t('focusSettings.title')}
        onPress={() => navigation.navigate('FocusSettings')}
      />
    </ScreenHeader>
  );

  return (
    <Screen hasTabBar header={header}>
      <QueryContent
        queries={[query]}
        skeletonHeights={[
          dialSize + SKELETON_HEIGHTS.linkedActivity,
          SKELETON_HEIGHTS.controls,
          SKELETON_HEIGHTS.goalCard,
        ]}
      >
        {focusDay => <FocusContent focusDay={focusDay} />}
      </QueryContent>
    </Screen>
  );
};

export default FocusScreen;
