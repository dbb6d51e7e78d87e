import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const ImportBackupScreen = () => <Screen header={<DetailHeader />} />;

export default ImportBackupScreen;
