import { View } from 'react-native';
import Touchable from '../../../components/Touchable';

/** A small pill in the middle of a full-size touch target. */
const MarkerPill = ({
  frame,
  backgroundColor,
  children,
  ...touchableProps
}) => (
  <Touchable className="justify-center" style={frame} {...touchableProps}>
    <View
      className="h-7 flex-row items-center justify-center gap-1.5 rounded-full px-1.5"
      style={{ backgroundColor }}
    >
      {children}
    </View>
  </Touchable>
);

export default MarkerPill;
