import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import GroupHeading from '../../../components/GroupHeading';
import IconButton from '../../../components/IconButton';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatDuration } from '../../../localization/formatDuration';
import GroupMenuSheet from './GroupMenuSheet';

const GroupCardHeader = ({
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

  const caption = (
    <AppText variant="caption" tone="muted">
      {getCaption()}
    </AppText>
  );

  return (
    <GroupHeading group={group} title={group.name} caption={caption}>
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
    </GroupHeading>
  );
};

export default memo(GroupCardHeader);
