import { View } from 'react-native';
import ListRow from '../../../components/ListRow';

const FeatureList = ({ features }) => (
  <View className="px-5">
    {features.map(({ icon, title }) => (
      <ListRow key={title} icon={icon} title={title} />
    ))}
  </View>
);

export default FeatureList;
