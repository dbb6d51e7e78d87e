import { createNativeStackNavigator } from '@react-navigation/native-stack';
import FocusScreen from '../screens/focus/FocusScreen';
import FocusSettingsScreen from '../screens/focus/FocusSettingsScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const FocusStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Focus" component={FocusScreen} />
    <Stack.Screen name="FocusSettings" component={FocusSettingsScreen} />
  </Stack.Navigator>
);

export default FocusStack;
