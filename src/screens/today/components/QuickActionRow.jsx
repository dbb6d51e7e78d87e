import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { isActive } from '../../../domain/catalog';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';

const QuickActionButton = ({ label, color, onPress }) => {
  const handlePress = useDoubleTapGuard(onPress);

  return (
    <Touchable
      label={label}
      className="min-h-[44px] min-w-[45%] max-w-full grow flex-row items-center justify-center gap-1.5 rounded-[22px] border border-outline px-2 py-2"
      onPress={handlePress}
    >
      <Icon icon={faBolt} size={13} color={color} />
      <AppText variant="label" className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
};

const QuickActionRow = ({ group, actions }) => {
  const { color } = useTheme().getAccent(group.color);
  const quickActions = group.quickActions
    .map(quickAction => ({
      ...quickAction,
      activity: group.activities.find(
        ({ id }) => id === quickAction.activityId,
      ),
    }))
    .filter(({ activity }) => isActive(activity));

  if (quickActions.length === 0) {
    return null;
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {quickActions.map(({ id, label, activity }) => (
        <QuickActionButton
          key={id}
          label={label}
          color={color}
          onPress={() => actions.runQuickAction(id, activity.name)}
        />
      ))}
    </View>
  );
};

export default memo(QuickActionRow);
