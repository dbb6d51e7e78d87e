import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';

const OnboardingScreen = () => <Screen header={<DetailHeader />} />;

export default OnboardingScreen;
