import { View } from 'react-native';
import ColorDot from '../../../components/ColorDot';
import { useTheme } from '../../../context/ThemeContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { groupSlicesByActivity } from '../../../domain/dayTotals';

const MAX_DOT_COUNT = 3;

const ActivityDots = ({ slices, catalog }) => {
  const { getActivityColor } = useTheme();
  const activityIds = [...groupSlicesByActivity(slices).keys()];

  return (
    <View className="flex-row gap-0.5">
      {activityIds.slice(0, MAX_DOT_COUNT).map(activityId => {
        const { activity, group } = getActivityWithGroup(catalog, activityId);
        return (
          <ColorDot
            key={activityId}
            color={getActivityColor(group, activity)}
          />
        );
      })}
    </View>
  );
};

export default ActivityDots;
