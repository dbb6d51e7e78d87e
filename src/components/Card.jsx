import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

const Card = ({ className = '', style, ...viewProps }) => {
  const { elevations } = useTheme();

  return (
    <View
      className={`rounded-3xl bg-surface p-4 ${className}`}
      style={[elevations.card, style]}
      {...viewProps}
    />
  );
};

export default Card;
