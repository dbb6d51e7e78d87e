import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { memo, useState } from 'react';
import AppText from '../../../components/AppText';
import GroupHeading from '../../../components/GroupHeading';
import IconButton from '../../../components/IconButton';
import { useFormatters } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import i18n from '../../../localization/i18n';
import GroupMenuSheet from './GroupMenuSheet';

const GroupCardHeader = ({
  group,
  hasEntries,
  hasLoggedTime,
  duration,
  momentCount,
  lastMoment,
}) => {
  const { formatTime } = useFormatters();
  const { colors } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const getCaption = () => {
    if (!hasEntries) {
      return i18n.t('today.group.nothing');
    }
    if (!hasLoggedTime && momentCount > 0) {
      const time = formatTime(lastMoment.startAt, lastMoment.timeZone);
      return i18n.t('today.group.moments', { count: momentCount, time });
    }
    return i18n.t('today.group.duration', { count: momentCount, duration });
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
        label={i18n.t('today.group.menu', { name: group.name })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <GroupMenuSheet group={group} onClose={() => setIsMenuOpen(false)} />
      )}
    </GroupHeading>
  );
};

export default memo(GroupCardHeader);
