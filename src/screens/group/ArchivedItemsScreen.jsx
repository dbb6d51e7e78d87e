import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const ArchivedItemsScreen = () => <Screen header={<DetailHeader />} />;

export default ArchivedItemsScreen;
