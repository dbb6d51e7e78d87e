import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const CalendarSettingsScreen = () => <Screen header={<DetailHeader />} />;

export default CalendarSettingsScreen;
