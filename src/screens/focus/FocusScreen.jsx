import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useDevice } from '../../context/DeviceContext';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useGetFocusDayQuery } from '../../store/focusApi';
import FocusControls from './components/FocusControls';
import GoalCard from './components/GoalCard';
import GoalCelebration from './components/GoalCelebration';
import IdleDial from './components/IdleDial';
import LinkedActivityButton from './components/LinkedActivityButton';
import NotificationNotice from './components/NotificationNotice';
import SessionDial from './components/SessionDial';
import { formatFocusCaption } from './formatFocusCaption';
import { useDialSize } from './hooks/useDialSize';

const SKELETON_HEIGHTS = { linkedActivity: 92, controls: 54, goalCard: 108 };

const hasJustReachedGoal = ({ completedCount, focusSession, settings }) =>
  completedCount === settings.focus.dailyGoal && focusSession?.phase !== 'focus';

const FocusScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { todayDate } = useDevice();
  const dialSize = useDialSize();
  const query = useFocusedQuery(useGetFocusDayQuery, todayDate);

  const header = (
    <ScreenHeader
      title={t('tabs.focus')}
      caption={query.data ? formatFocusCaption(query.data) : t('focus.caption.loading')}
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
        {focusDay => (
          <>
            <View className="grow items-center justify-center gap-5 pb-2 pt-5">
              <View>
                {hasJustReachedGoal(focusDay) && <GoalCelebration />}
                {focusDay.focusSession ? (
                  <SessionDial focusDay={focusDay} />
                ) : (
                  <IdleDial focusDay={focusDay} />
                )}
              </View>
              <LinkedActivityButton focusDay={focusDay} />
            </View>
            <FocusControls session={focusDay.focusSession} />
            <GoalCard focusDay={focusDay} />
            <NotificationNotice />
          </>
        )}
      </QueryContent>
    </Screen>
  );
};

export default FocusScreen;
