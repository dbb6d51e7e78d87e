import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const RecoveryScreen = () => <Screen header={<DetailHeader />} />;

export default RecoveryScreen;
