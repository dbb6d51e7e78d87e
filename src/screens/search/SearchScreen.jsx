import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const SearchScreen = () => <Screen header={<DetailHeader />} />;

export default SearchScreen;
