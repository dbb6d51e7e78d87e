import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const CompareScreen = () => <Screen header={<DetailHeader />} />;

export default CompareScreen;
