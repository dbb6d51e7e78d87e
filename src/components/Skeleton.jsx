import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Reserves the space of loading cards, one for each of `heights`. */
const Skeleton = ({ heights }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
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
};

export default Skeleton;
