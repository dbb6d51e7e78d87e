import { View } from 'react-native';
import ListRow from '../../../components/ListRow';

/** Focusable, so that a keyboard can scroll to it on a small phone. */
const FeatureList = ({ features }) => (
  <View accessible tabIndex={0} className="px-5">
    {features.map(({ icon, title }) => (
      <ListRow key={title} icon={icon} title={title} />
    ))}
  </View>
);

export default FeatureList;
