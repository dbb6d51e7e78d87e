import { View } from 'react-native';
import i18n from '../localization/i18n';

/** Reserves the space of loading cards, one for each of `heights`. */
const Skeleton = ({ heights }) => (
  <View
    accessible
    tabIndex={0}
    role="progressbar"
    aria-label={i18n.t('common.loading')}
    className="gap-3"
  >
    {heights.map((height, index) => (
      <View
        key={index}
        className="rounded-3xl bg-surfaceVariant"
        style={{ height }}
      />
    ))}
  </View>
);

export default Skeleton;
