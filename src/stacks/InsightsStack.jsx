import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CompareScreen from '../screens/compare/CompareScreen';
import EditChartsScreen from '../screens/insights/EditChartsScreen';
import InsightsScreen from '../screens/insights/InsightsScreen';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator();

const InsightsStack = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Insights" component={InsightsScreen} />
    <Stack.Screen name="EditCharts" component={EditChartsScreen} />
    <Stack.Screen name="Compare" component={CompareScreen} />
  </Stack.Navigator>
);

export default InsightsStack;
