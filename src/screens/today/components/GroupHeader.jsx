import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration } from '../../../localization/formatDuration';
import GroupMenuSheet from './GroupMenuSheet';

const GroupHeader = ({
  group,
  hasEntries,
  totalMs,
  momentCount,
  lastMoment,
}) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const getCaption = () => {
    if (!hasEntries) {
      return t('today.group.nothing');
    }
    if (totalMs === 0 && momentCount > 0) {
      const time = formatTime(lastMoment.startAt, lastMoment.timeZone);
      return t('today.group.moments', { count: momentCount, time });
    }
    const duration = formatDuration(totalMs);
    return t('today.group.duration', { count: momentCount, duration });
  };

  return (
    <View className="flex-row items-center gap-3 pb-0.5">
      <IconTile icon={GROUP_ICONS[group.icon]} color={group.color} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {group.name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {getCaption()}
        </AppText>
      </View>
      <IconButton
        icon={faEllipsis}
        iconColor={colors.foregroundMuted}
        variant="plain"
        className="-mx-2"
        label={t('today.group.menu', { name: group.name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <GroupMenuSheet group={group} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
};

export default memo(GroupHeader);
