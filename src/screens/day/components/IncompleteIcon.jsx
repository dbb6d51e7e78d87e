import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';

/** Marks an entry that needs details. */
const IncompleteIcon = () => (
  <Icon
    icon={faCircleExclamation}
    size={12}
    color={useTheme().getAccent('amber').color}
  />
);

export default IncompleteIcon;
