import { createNativeStackNavigator } from '@react-navigation/native-stack';
import FocusScreen from '../screens/focus/FocusScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const FocusStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Focus" component={FocusScreen} />
  </Stack.Navigator>
);

export default FocusStack;
