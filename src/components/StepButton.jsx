import Icon from './Icon';
import Touchable from './Touchable';

/** The minus or plus button in the `accessory` of a `TextField`. */
const StepButton = ({ icon, ...touchableProps }) => (
  <Touchable
    className="h-[50px] w-12 items-center justify-center rounded-2xl bg-surfaceVariant"
    {...touchableProps}
  >
    <Icon icon={icon} size={14} />
  </Touchable>
);

export default StepButton;
