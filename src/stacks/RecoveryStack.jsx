import { createNativeStackNavigator } from '@react-navigation/native-stack';
import RecoveryImportScreen from '../screens/recovery/RecoveryImportScreen';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const RecoveryStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Recovery" component={RecoveryScreen} />
    <Stack.Screen name="RecoveryImport" component={RecoveryImportScreen} />
  </Stack.Navigator>
);

export default RecoveryStack;
