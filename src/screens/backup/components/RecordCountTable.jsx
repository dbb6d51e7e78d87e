import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useFormatters } from '../../../context/DeviceContext';

const SUMMARY_KEYS = {
  groups: 'groupCount',
  entries: 'entryCount',
  reflections: 'reflectionCount',
  photos: 'photoCount',
};

/** The counts of a manifest, beside those of a storage summary if one is given. */
const RecordCountTable = ({ recordCounts, currentCounts = null }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const renderRow = ([collectionName, summaryKey]) => {
    const name = t(`backup.counts.${collectionName}`);
    const backupCount = formatNumber(recordCounts[collectionName]);
    const currentCount =
      currentCounts && formatNumber(currentCounts[summaryKey]);
    const labelKey = currentCounts ? 'comparisonLabel' : 'rowLabel';

    return (
      <View
        key={collectionName}
        accessible
        role="group"
        aria-label={t(`backup.counts.${labelKey}`, {
          name,
          backupCount,
          currentCount,
        })}
        className="flex-row items-center gap-2"
      >
        <AppText tone="secondary" className="flex-1">
          {name}
        </AppText>
        {currentCounts && (
          <AppText isTabular tone="muted" className="flex-1 text-right">
            {currentCount}
          </AppText>
        )}
        <AppText isTabular variant="label" className="flex-1 text-right">
          {backupCount}
        </AppText>
      </View>
    );
  };

  return (
    <View className="gap-2.5 px-1 py-3.5">
      {currentCounts && (
        <View aria-hidden className="flex-row items-end gap-2">
          <View className="flex-1" />
          <AppText variant="caption" tone="muted" className="flex-1 text-right">
            {t('backup.counts.current')}
          </AppText>
          <AppText
            variant="caption"
            weight="semibold"
            tone="primary"
            className="flex-1 text-right"
          >
            {t('backup.counts.backup')}
          </AppText>
        </View>
      )}
      {Object.entries(SUMMARY_KEYS).map(renderRow)}
    </View>
  );
};

export default RecordCountTable;
