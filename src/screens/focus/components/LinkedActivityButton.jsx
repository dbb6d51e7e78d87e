import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { linkFocusSession } from '../../../commands/focusCommands';
import ActivityPickerSheet from '../../../components/ActivityPickerSheet';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { getLinkedActivityId, isLinkable } from '../../../domain/focusSettings';
import { useCommand } from '../../../hooks/useCommand';
import { useUpdateSettings } from '../../../hooks/useSettings';

/** A choice applies to the open focus phase, if any, and to later ones. */
const LinkedActivityButton = ({
  focusDay: { catalog, focusSession, settings },
}) => {
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const linkSession = useCommand(linkFocusSession);
  const updateSettings = useUpdateSettings();

  const activityId =
    focusSession?.phase === 'focus'
      ? focusSession.linkedActivityId
      : getLinkedActivityId(settings.focus, catalog);
  const link = activityId && getActivityWithGroup(catalog, activityId);
  const accent = link
    ? getAccent(link.group.color)
    : { color: colors.foregroundMuted, tint: colors.surfaceVariant };
  const title = link ? link.activity.name : t('focus.link.add');

  const handleSelect = async linkedActivityId => {
    const { isSuccess } = await updateSettings({
      focus: { ...settings.focus, linkedActivityId },
    });
    if (isSuccess && focusSession) {
      await linkSession({ sessionId: focusSession.id, linkedActivityId });
    }
  };

  const handleRemove = () => {
    setIsPickerOpen(false);
    handleSelect(null);
  };

  return (
    <>
      <Touchable
        label={link ? t('focus.link.change', { name: title }) : title}
        className="min-h-[44px] max-w-full flex-row items-center gap-2 rounded-full px-4 py-2"
        style={{ backgroundColor: accent.tint }}
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon icon={faLink} size={13} color={accent.color} />
        <AppText variant="label" numberOfLines={1} className="shrink">
          {title}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <ActivityPickerSheet
          title={t('focus.link.title')}
          groups={catalog.groups}
          selectedActivityId={activityId}
          isSelectable={isLinkable}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        >
          <AppText variant="caption" tone="muted">
            {t('focus.link.hint')}
          </AppText>
          {link && (
            <Button
              variant="secondary"
              icon={faLinkSlash}
              title={t('focus.link.remove')}
              onPress={handleRemove}
            />
          )}
        </ActivityPickerSheet>
      )}
    </>
  );
};

export default LinkedActivityButton;
