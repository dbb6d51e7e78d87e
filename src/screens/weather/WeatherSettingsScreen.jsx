import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const WeatherSettingsScreen = () => <Screen header={<DetailHeader />} />;

export default WeatherSettingsScreen;
