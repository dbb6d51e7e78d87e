import { ACCENT_COLORS } from '../../src/constants/theme';
import {
  buildActivity,
  buildField,
  buildGroup,
  buildQuickAction,
} from '../../test/support/builders';

const GROUP_DEFINITIONS = [
  {
    name: 'Food and drink',
    color: 'amber',
    icon: 'mugHot',
    mode: 'moment',
    activityNames: ['Coffee', 'Water', 'Meal'],
  },
  {
    name: 'Work',
    color: 'blue',
    icon: 'briefcase',
    mode: 'timed',
    activityNames: ['Deep work', 'Meeting', 'Email'],
  },
  {
    name: 'Movement',
    color: 'coral',
    icon: 'personRunning',
    mode: 'timed',
    activityNames: ['Run', 'Walk'],
  },
  {
    name: 'Reading',
    color: 'teal',
    icon: 'bookOpen',
    mode: 'timed',
    activityNames: ['Read', 'Podcast'],
  },
  {
    name: 'Rest',
    color: 'violet',
    icon: 'moon',
    mode: 'timed',
    activityNames: ['Sleep'],
  },
];

export const AUTO_STOP_MINUTES = { 'deep-work': 180, run: 120 };

/** Sample ids are their names in kebab case, such as 'deep-work'. */
const getId = name => name.toLowerCase().replaceAll(/\W+/g, '-');

const buildOptions = labels =>
  labels.map((label, index) => ({ id: index + 1, label, archivedAt: null }));

/** Returns the sample's catalog records, followed by `extraDefinitions`. */
export const createSampleCatalog = (extraDefinitions = []) => {
  const definitions = [...GROUP_DEFINITIONS, ...extraDefinitions];

  return {
    groups: definitions.map(({ name, color, icon }, sortOrder) =>
      buildGroup({
        id: getId(name),
        name,
        color: ACCENT_COLORS[color].light,
        icon,
        sortOrder,
        createdAt: 0,
      }),
    ),
    activities: definitions.flatMap(
      ({ name: groupName, mode, activityNames }) =>
        activityNames.map((name, sortOrder) =>
          buildActivity({
            id: getId(name),
            groupId: getId(groupName),
            name,
            mode,
            sortOrder,
            autoStopMinutes: AUTO_STOP_MINUTES[getId(name)] ?? null,
          }),
        ),
    ),
    fields: [
      buildField({
        id: 'amount',
        groupId: 'food-and-drink',
        label: 'Amount',
        unit: 'ml',
        min: 0,
        max: 2000,
      }),
      buildField({
        id: 'where',
        groupId: 'food-and-drink',
        kind: 'choice',
        label: 'Where',
        options: buildOptions(['Home', 'Café', 'Office']),
        sortOrder: 1,
      }),
      buildField({
        id: 'distance',
        groupId: 'movement',
        label: 'Distance',
        unit: 'km',
        min: 0,
        max: 100,
      }),
      buildField({
        id: 'effort',
        groupId: 'movement',
        kind: 'choice',
        label: 'Effort',
        options: buildOptions(['Easy', 'Steady', 'Hard']),
        required: true,
        sortOrder: 1,
      }),
    ],
    quickActions: [
      buildQuickAction({
        groupId: 'food-and-drink',
        presetValues: { amount: 240, where: 2 },
      }),
      buildQuickAction({
        id: 'water-500',
        groupId: 'food-and-drink',
        activityId: 'water',
        label: 'Water 500 ml',
        presetValues: { amount: 500 },
        slot: 2,
      }),
      buildQuickAction({
        id: 'easy-5-km',
        groupId: 'movement',
        activityId: 'run',
        label: 'Easy 5 km',
        presetValues: { distance: 5, effort: 1 },
      }),
    ],
  };
};
