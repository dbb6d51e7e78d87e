import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const ReflectionEditorScreen = () => <Screen header={<DetailHeader />} />;

export default ReflectionEditorScreen;
