import { createNativeStackNavigator } from '@react-navigation/native-stack';
import TodayScreen from '../screens/today/TodayScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const TodayStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Today" component={TodayScreen} />
  </Stack.Navigator>
);

export default TodayStack;
