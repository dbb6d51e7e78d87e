import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTheme } from '../context/ThemeContext';
import Icon from './Icon';

/** Marks a row or a card that opens another screen. */
const DisclosureIcon = () => (
  <Icon
    icon={faChevronRight}
    size={13}
    color={useTheme().colors.foregroundMuted}
  />
);

export default DisclosureIcon;
