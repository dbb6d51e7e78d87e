import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSetting } from '../hooks/useSettings';
import ExportBackupScreen from '../screens/backup/ExportBackupScreen';
import ImportBackupScreen from '../screens/backup/ImportBackupScreen';
import CalendarSettingsScreen from '../screens/calendar/CalendarSettingsScreen';
import DayScreen from '../screens/day/DayScreen';
import EntryDetailScreen from '../screens/entry/EntryDetailScreen';
import NewEntryScreen from '../screens/entry/NewEntryScreen';
import GroupEditorScreen from '../screens/group/GroupEditorScreen';
import ReorderGroupsScreen from '../screens/group/ReorderGroupsScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import ReflectionEditorScreen from '../screens/reflection/ReflectionEditorScreen';
import SearchScreen from '../screens/search/SearchScreen';
import CitySearchScreen from '../screens/weather/CitySearchScreen';
import WeatherSettingsScreen from '../screens/weather/WeatherSettingsScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const RootNavigator = () => {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');

  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      {hasCompletedOnboarding ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes these screens when a restore completes onboarding. */}
      <Stack.Group navigationKey={String(hasCompletedOnboarding)}>
        <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
        <Stack.Screen name="ReorderGroups" component={ReorderGroupsScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="NewEntry" component={NewEntryScreen} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen
          name="ReflectionEditor"
          component={ReflectionEditorScreen}
        />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen
          name="CalendarSettings"
          component={CalendarSettingsScreen}
        />
        <Stack.Screen
          name="WeatherSettings"
          component={WeatherSettingsScreen}
        />
        <Stack.Screen name="CitySearch" component={CitySearchScreen} />
        <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
        <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default RootNavigator;
