import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArchivedItemsScreen from '../screens/group/ArchivedItemsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import NetworkLogScreen from '../screens/weather/NetworkLogScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const SettingsStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="NetworkLog" component={NetworkLogScreen} />
    <Stack.Screen name="ArchivedItems" component={ArchivedItemsScreen} />
  </Stack.Navigator>
);

export default SettingsStack;
