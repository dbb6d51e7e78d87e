import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ isSelected, ...rowProps }) => {
  const { colors } = useTheme();

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={faCheck} color={colors.primary} />}
      {...rowProps}
    />
  );
};

export default RadioRow;
