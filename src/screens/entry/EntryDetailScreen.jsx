import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const EntryDetailScreen = () => <Screen header={<DetailHeader />} />;

export default EntryDetailScreen;
