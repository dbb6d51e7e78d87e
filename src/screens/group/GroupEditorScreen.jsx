import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const GroupEditorScreen = () => <Screen header={<DetailHeader />} />;

export default GroupEditorScreen;
