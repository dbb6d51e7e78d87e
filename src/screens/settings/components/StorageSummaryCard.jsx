import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { useFormatters } from '../../../context/DeviceContext';
import { formatByteCount } from '../../../localization/formatByteCount';

const StorageSummaryCard = ({ summary }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const figures = [
    ...['entryCount', 'reflectionCount', 'photoCount'].map(name => ({
      value: formatNumber(summary[name]),
      label: t(`yourData.counts.${name}`, { count: summary[name] }),
    })),
    {
      value: formatByteCount(summary.byteCount, { formatNumber }),
      label: t('yourData.totalSize'),
    },
  ];

  return (
    <View className="gap-4 rounded-3xl bg-primaryContainer p-5">
      <View className="flex-row items-center gap-3">
        <IconTile isFilled icon={faShieldHalved} size={48} />
        <View className="flex-1">
          <AppText variant="title">{t('yourData.summaryTitle')}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('yourData.summaryMessage')}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-3">
        {figures.map(({ value, label }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
          >
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default StorageSummaryCard;
