import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const NetworkLogScreen = () => <Screen header={<DetailHeader />} />;

export default NetworkLogScreen;
