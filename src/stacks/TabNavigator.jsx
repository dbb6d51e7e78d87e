import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import FloatingTabBar from './components/FloatingTabBar';
import FocusStack from './FocusStack';
import HistoryStack from './HistoryStack';
import InsightsStack from './InsightsStack';
import SettingsStack from './SettingsStack';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';
import TodayStack from './TodayStack';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'TodayTab',
    component: TodayStack,
    titleKey: 'tabs.today',
    icon: faHouse,
  },
  {
    name: 'FocusTab',
    component: FocusStack,
    titleKey: 'tabs.focus',
    icon: faBullseye,
  },
  {
    name: 'HistoryTab',
    component: HistoryStack,
    titleKey: 'tabs.history',
    icon: faCalendarDays,
  },
  {
    name: 'InsightsTab',
    component: InsightsStack,
    titleKey: 'tabs.insights',
    icon: faChartLine,
  },
  {
    name: 'SettingsTab',
    component: SettingsStack,
    titleKey: 'tabs.settings',
    icon: faGear,
  },
];

const renderTabBar = props => <FloatingTabBar {...props} />;

const TabNavigator = () => {
  const { t } = useTranslation();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={STACK_SCREEN_OPTIONS}>
      {TABS.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), icon }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
