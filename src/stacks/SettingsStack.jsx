import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ArchivedItemsScreen from '../screens/group/ArchivedItemsScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import DisclaimerScreen from '../screens/settings/DisclaimerScreen';
import LicencesScreen from '../screens/settings/LicencesScreen';
import PermissionsScreen from '../screens/settings/PermissionsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import YourDataScreen from '../screens/settings/YourDataScreen';
import NetworkLogScreen from '../screens/weather/NetworkLogScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const SettingsStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="NetworkLog" component={NetworkLogScreen} />
    <Stack.Screen name="ArchivedItems" component={ArchivedItemsScreen} />
    <Stack.Screen name="YourData" component={YourDataScreen} />
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
    <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Navigator>
);

export default SettingsStack;
