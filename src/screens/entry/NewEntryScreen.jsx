import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const NewEntryScreen = () => <Screen header={<DetailHeader />} />;

export default NewEntryScreen;
