import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import { applyBounds } from '../../../domain/entryBounds';
import { sumDurations } from '../../../domain/intervals';
import { getActiveMs, isOpen } from '../../../domain/timers';
import { formatDuration } from '../../../localization/formatDuration';
import AutoStopNote from './AutoStopNote';
import ElapsedTime from './ElapsedTime';

const Figure = ({ label, children }) => (
  <View className="flex-1 px-1">
    <AppText variant="caption" weight="semibold" tone="secondary">
      {label}
    </AppText>
    {children}
  </View>
);

/** The active and paused time that `entry` would have with the form's bounds. */
const EntryDurations = ({ control, entry }) => {
  const { t } = useTranslation();
  const [kind, startAt, endAt] = useWatch({
    control,
    name: ['kind', 'startAt', 'endAt'],
  });
  // The form receives the end of a timer one render after `entry` does.
  const draft = applyBounds(
    { ...entry, kind },
    { startAt, endAt: endAt ?? entry.endAt },
  );

  if (!isOpen(draft) && draft.endAt <= startAt) {
    return null;
  }

  const pausedMs = sumDurations(draft.pauses.filter(pause => !isOpen(pause)));

  return (
    <>
      <Divider />
      <View className="flex-row gap-2">
        {isOpen(draft) ? (
          <Figure label={t(`entry.state.${draft.state}`)}>
            <ElapsedTime entry={draft} variant="headline" />
          </Figure>
        ) : (
          <Figure label={t('entry.duration')}>
            <AppText variant="headline">
              {formatDuration(getActiveMs(draft, draft.endAt))}
            </AppText>
          </Figure>
        )}
        {pausedMs > 0 && (
          <Figure label={t('entry.pausedTime')}>
            <AppText variant="headline" tone="muted">
              {formatDuration(pausedMs)}
            </AppText>
          </Figure>
        )}
      </View>
      {isOpen(draft) && <AutoStopNote entry={draft} />}
    </>
  );
};

export default EntryDurations;
