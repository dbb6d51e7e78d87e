import { useWindowDimensions } from 'react-native';
import MedicalDisclaimer from '../../../components/MedicalDisclaimer';
import ExampleCharts from './ExampleCharts';
import OfferCard from './OfferCard';
import ProFeatureList from './ProFeatureList';

// In a shorter window, Buy would be out of view below the charts.
const CHARTS_FIRST_MIN_HEIGHT = 820;

const LockedPreview = () => {
  const { height, fontScale } = useWindowDimensions();
  const showsChartsFirst = height / fontScale >= CHARTS_FIRST_MIN_HEIGHT;

  return (
    <>
      {showsChartsFirst && <ExampleCharts />}
      <OfferCard />
      {!showsChartsFirst && <ExampleCharts />}
      <ProFeatureList />
      <MedicalDisclaimer />
    </>
  );
};

export default LockedPreview;
