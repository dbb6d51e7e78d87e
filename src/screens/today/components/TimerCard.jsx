import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DisclosureIcon from '../../../components/DisclosureIcon';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { getLocalDate } from '../../../domain/localTime';
import { getAutoStopDeadline } from '../../../domain/timers';
import i18n from '../../../localization/i18n';
import ElapsedTime from '../../entry/components/ElapsedTime';
import CardTransition from './CardTransition';
import TimerControls from './TimerControls';

const getStatus = entry => {
  if (entry.state === 'paused') {
    return { key: 'today.timer.pausedSince', at: entry.pauses.at(-1).startAt };
  }
  const deadline = getAutoStopDeadline(entry);
  return deadline === null
    ? { key: 'today.timer.since', at: entry.startAt }
    : { key: 'today.timer.stopsAt', at: deadline };
};

/** The text includes the date of a time that is not today. */
const useStatusText = entry => {
  const { clock } = useServices();
  const { timeZone, todayDate } = useDevice();
  const { formatDay, formatTime } = useFormatters();
  const { key, at } = getStatus(entry);
  const date = getLocalDate(clock, timeZone, at);
  const dayPrefix = date === todayDate ? '' : `${formatDay(date, 'short')}, `;

  return i18n.t(key, { time: dayPrefix + formatTime(at) });
};

const TimerCard = ({ entry, catalog, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, getAccent } = useTheme();
  const { activity, group } = getActivityWithGroup(catalog, entry.activityId);
  const accent = getAccent(group.color);
  const isPaused = entry.state === 'paused';
  const statusText = useStatusText(entry);

  return (
    <CardTransition>
      <View
        className="rounded-3xl px-4 pb-3.5"
        style={{
          backgroundColor: isPaused ? colors.surfaceVariant : accent.tint,
        }}
      >
        <Touchable
          label={t('today.timer.edit', { name: activity.name })}
          accessibilityValue={{ text: statusText }}
          className="min-h-[44px] flex-row items-center gap-2 pb-2 pt-3"
          onPress={() =>
            navigation.navigate('EntryDetail', { entryId: entry.id })
          }
        >
          <Icon icon={GROUP_ICONS[group.icon]} size={14} color={accent.color} />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="label" className="shrink">
              {activity.name}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {statusText}
            </AppText>
          </View>
          <DisclosureIcon />
        </Touchable>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <ElapsedTime
            entry={entry}
            variant="screenTitle"
            tone={isPaused ? 'muted' : 'foreground'}
          />
          <TimerControls
            entry={entry}
            name={activity.name}
            color={accent.color}
            groups={catalog.groups}
            actions={actions}
          />
        </View>
      </View>
    </CardTransition>
  );
};

export default memo(TimerCard);
