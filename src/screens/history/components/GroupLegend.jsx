import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ColorDot from '../../../components/ColorDot';
import { useTheme } from '../../../context/ThemeContext';

const GroupLegend = ({ groups }) => {
  const { getAccent } = useTheme();

  return (
    <View className="flex-row flex-wrap gap-x-3.5 gap-y-1">
      {groups.map(group => (
        <View
          key={group.id}
          className="max-w-full flex-row items-center gap-1.5"
        >
          <ColorDot color={getAccent(group.color).color} />
          <AppText variant="caption" tone="muted" className="shrink">
            {group.name}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default GroupLegend;
