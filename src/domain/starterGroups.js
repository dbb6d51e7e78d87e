import { ACCENT_COLORS } from '../constants/theme';
import i18n from '../localization/i18n';
import { isSameName } from './catalogItems';
import { NEW_ACTIVITY, NEW_FIELD } from './groupDraft';

// Each key is that of a string under `starterGroups`.
const STARTER_GROUPS = [
  {
    key: 'food',
    color: 'amber',
    icon: 'mugHot',
    mode: 'moment',
    activityKeys: ['coffee', 'water', 'meal'],
    choiceFields: [{ key: 'where', optionKeys: ['home', 'work', 'out'] }],
  },
  {
    key: 'work',
    color: 'blue',
    icon: 'briefcase',
    mode: 'timed',
    activityKeys: ['deepWork', 'meeting', 'email'],
    choiceFields: [],
  },
  {
    key: 'movement',
    color: 'coral',
    icon: 'personRunning',
    mode: 'timed',
    activityKeys: ['walk', 'run', 'gym'],
    choiceFields: [{ key: 'effort', optionKeys: ['easy', 'steady', 'hard'] }],
  },
  {
    key: 'rest',
    color: 'violet',
    icon: 'moon',
    mode: 'timed',
    activityKeys: ['sleep', 'nap', 'read'],
    choiceFields: [],
  },
];

const createStarter = (definition, createId) => {
  const { color, icon, mode, activityKeys, choiceFields } = definition;
  const getText = key => i18n.t(`starterGroups.${definition.key}.${key}`);

  const activities = activityKeys.map(key => ({
    ...NEW_ACTIVITY,
    id: createId(),
    name: getText(key),
    mode,
  }));
  const fields = choiceFields.map(({ key, optionKeys }) => ({
    ...NEW_FIELD,
    id: createId(),
    kind: 'choice',
    label: getText(key),
    options: optionKeys.map((optionKey, index) => ({
      id: index + 1,
      label: getText(optionKey),
      archivedAt: null,
    })),
  }));

  return {
    id: createId(),
    name: getText('name'),
    summary: getText('summary'),
    color: ACCENT_COLORS[color].light,
    icon,
    activities,
    fields,
    quickActions: [],
  };
};

/**
 * Returns a GroupDraft with a `summary` for each starter group whose name none
 * of `groups` has.
 */
export const createStarterDrafts = (groups, createId) =>
  STARTER_GROUPS.map(definition => createStarter(definition, createId)).filter(
    draft => !groups.some(group => isSameName(group.name, draft.name)),
  );
