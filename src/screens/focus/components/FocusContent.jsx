import { memo } from 'react';
import { View } from 'react-native';
import FocusControls from './FocusControls';
import GoalCard from './GoalCard';
import GoalCelebration from './GoalCelebration';
import IdleDial from './IdleDial';
import LinkedActivityButton from './LinkedActivityButton';
import NotificationNotice from './NotificationNotice';
import SessionDial from './SessionDial';

// True during the break after the goal's last session, and not on a later visit.
const hasJustReachedGoal = ({ completedCount, focusSession, settings }) =>
  completedCount === settings.focus.dailyGoal &&
  focusSession !== null &&
  focusSession.phase !== 'focus';

const FocusContent = ({ focusDay }) => (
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
);

export default memo(FocusContent);
