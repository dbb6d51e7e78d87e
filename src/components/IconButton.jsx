import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_CLASSES = {
  raised: 'bg-surface',
  filled: 'bg-surfaceVariant',
  plain: '',
};

const IconButton = ({
  icon,
  iconColor,
  variant = 'raised',
  className = '',
  ...touchableProps
}) => {
  const { elevations } = useTheme();

  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]} ${className}`}
      style={variant === 'raised' && elevations.card}
      {...touchableProps}
    >
      <Icon icon={icon} color={iconColor} />
    </Touchable>
  );
};

export default IconButton;
