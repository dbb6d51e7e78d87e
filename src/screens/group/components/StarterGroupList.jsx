import { faCirclePlus } from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { createStarterDrafts } from '../../../domain/starterGroups';

/** Lists the starter groups that `groups` lacks. `onSelect` receives a GroupDraft. */
const StarterGroupList = ({ groups, onSelect }) => {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { colors } = useTheme();
  // The ids are stable between taps, so a double tap saves one group.
  const drafts = useMemo(
    () => createStarterDrafts(groups, () => crypto.randomUUID()),
    [crypto, groups],
  );

  if (drafts.length === 0) {
    return null;
  }

  return (
    <Section title={t('starterGroups.title')}>
      <ListCard>
        {drafts.map(({ summary, ...draft }) => (
          <ListRow
            key={draft.name}
            icon={GROUP_ICONS[draft.icon]}
            color={draft.color}
            title={draft.name}
            label={t('starterGroups.addLabel', { name: draft.name })}
            subtitle={summary}
            trailing={
              <Icon icon={faCirclePlus} size={24} color={colors.primary} />
            }
            onPress={() => onSelect(draft)}
          />
        ))}
      </ListCard>
    </Section>
  );
};

export default StarterGroupList;
