import { createNativeStackNavigator } from '@react-navigation/native-stack';
import HistoryScreen from '../screens/history/HistoryScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const HistoryStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="History" component={HistoryScreen} />
  </Stack.Navigator>
);

export default HistoryStack;
