import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const ExportBackupScreen = () => <Screen header={<DetailHeader />} />;

export default ExportBackupScreen;
