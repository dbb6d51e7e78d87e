import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import DetailHeader from '../../components/DetailHeader';
import Screen from '../../components/Screen';
import ProGate from '../purchase/ProGate';
import CompareContent from './components/CompareContent';

const CompareScreen = () => {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const scrollToTop = () =>
    scrollViewRef.current.scrollTo({ y: 0, animated: !isMotionReduced });

  return (
    <Screen
      ref={scrollViewRef}
      header={<DetailHeader title={t('compare.title')} />}
    >
      <ProGate>
        <CompareContent onDifferenceSelect={scrollToTop} />
      </ProGate>
    </Screen>
  );
};

export default CompareScreen;
