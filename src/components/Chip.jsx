import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One option of a single choice. Place chips in a `ChipGroup`. */
const Chip = ({
  title,
  label = title,
  icon,
  isSelected,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const tone = isSelected ? 'onPrimary' : 'foreground';
  const leadingIcon = isSelected ? faCheck : icon;

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      className={`min-h-[44px] min-w-[44px] max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] px-3.5 py-2 ${isSelected ? 'bg-primary' : 'bg-surfaceVariant'}`}
      {...touchableProps}
    >
      {leadingIcon && (
        <Icon icon={leadingIcon} size={13} color={colors[tone]} />
      )}
      <AppText variant="label" tone={tone} className="shrink">
        {title}
      </AppText>
    </Touchable>
  );
};

export default Chip;
