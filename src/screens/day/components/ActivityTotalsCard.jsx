import { faBullseye } from '@fortawesome/free-solid-svg-icons/faBullseye';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { getTotalMs, listActivityTotals } from '../../../domain/dayTotals';
import { formatDuration } from '../../../localization/formatDuration';
import { useEntryOpener } from '../hooks/useEntryOpener';
import ActivityTotalRow from './ActivityTotalRow';

const ActivityTotalsCard = ({ dayModel }) => {
  const { slices, focusSlices, catalog } = dayModel;
  const { t } = useTranslation();
  const { entryListSheet, openSlices } = useEntryOpener(dayModel);

  return (
    <>
      <ListCard>
        <View className="min-h-[54px] flex-row flex-wrap items-center justify-between gap-x-3 py-3.5">
          <AppText role="heading" variant="title">
            {t('day.totals')}
          </AppText>
          <AppText variant="label" tone="secondary">
            {t('history.logged', {
              duration: formatDuration(getTotalMs(slices)),
            })}
          </AppText>
        </View>
        {listActivityTotals(slices).map(total => (
          <ActivityTotalRow
            key={total.activityId}
            total={total}
            catalog={catalog}
            onOpen={openSlices}
          />
        ))}
        {focusSlices.length > 0 && (
          <ListRow
            icon={faBullseye}
            title={t('tabs.focus')}
            subtitle={t('day.sessionCount', { count: focusSlices.length })}
            trailing={
              <AppText variant="label" weight="bold">
                {formatDuration(getTotalMs(focusSlices))}
              </AppText>
            }
          />
        )}
      </ListCard>
      {entryListSheet}
    </>
  );
};

export default ActivityTotalsCard;
