import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const DayScreen = () => <Screen header={<DetailHeader />} />;

export default DayScreen;
