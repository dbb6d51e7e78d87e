import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const ReorderGroupsScreen = () => <Screen header={<DetailHeader />} />;

export default ReorderGroupsScreen;
