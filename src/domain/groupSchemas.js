import { z } from 'zod';
import { GROUP_ICONS } from '../constants/groupIcons';
import i18n from '../localization/i18n';
import { AppError } from './AppError';
import { isActive } from './catalog';
import { findById, normalizeName } from './catalogItems';
import { MINUTES_PER_DAY } from './durations';
import { getFieldValueError } from './fieldValidation';
import { countCodePoints } from './text';

export const MAX_QUICK_ACTION_COUNT = 2;
export const ACTIVITY_MODES = ['moment', 'timed'];
export const FIELD_KINDS = ['number', 'choice', 'text', 'photo'];

const MAX_NAME_LENGTH = 40;
const MAX_UNIT_LENGTH = 16;

const createLineSchema = max =>
  z
    .string()
    .overwrite(normalizeName)
    .refine(text => countCodePoints(text) <= max, {
      error: ({ input }) =>
        i18n.t('groupValidation.tooLong', {
          max,
          excess: countCodePoints(input) - max,
        }),
    });

export const nameSchema = createLineSchema(MAX_NAME_LENGTH).min(
  1,
  i18n.t('groupValidation.nameRequired'),
);

export const unitSchema = createLineSchema(MAX_UNIT_LENGTH);

export const autoStopMinutesSchema = z
  .int(i18n.t('groupValidation.autoStopRange', { max: MINUTES_PER_DAY }))
  .min(1)
  .max(MINUTES_PER_DAY)
  .nullable();

export const rangeCheck = z.refine(
  ({ min, max }) => min === null || max === null || min <= max,
  { path: ['max'], error: i18n.t('groupValidation.maxBelowMin') },
);

const optionCountCheck = z.refine(
  ({ kind, options }) => kind !== 'choice' || options.some(isActive),
  { path: ['options'], error: i18n.t('groupValidation.optionRequired') },
);

/**
 * Returns the message for a quick action that an edit to the `activities` or
 * `fields` of its GroupDraft has invalidated, or null.
 */
export const getQuickActionError = (quickAction, { activities, fields }) => {
  const { label, activityId, presetValues } = quickAction;
  if (!findById(activities, activityId)) {
    return i18n.t('groupValidation.activityRemoved', { label });
  }

  const invalidField = fields.find(
    field =>
      field.id in presetValues &&
      getFieldValueError(field, presetValues[field.id]),
  );
  return invalidField
    ? i18n.t('groupValidation.presetInvalid', {
        label,
        field: invalidField.label,
      })
    : null;
};

const activitySchema = z.object({
  id: z.string(),
  name: nameSchema,
  mode: z.enum(ACTIVITY_MODES),
  autoStopMinutes: autoStopMinutesSchema,
});

const optionSchema = z.object({
  id: z.int(),
  label: nameSchema,
  archivedAt: z.number().nullable(),
});

const fieldSchema = z
  .object({
    id: z.string(),
    kind: z.enum(FIELD_KINDS),
    label: nameSchema,
    unit: unitSchema,
    min: z.number().nullable(),
    max: z.number().nullable(),
    options: z.array(optionSchema),
    required: z.boolean(),
  })
  .check(rangeCheck, optionCountCheck);

const quickActionSchema = z.object({
  id: z.string(),
  label: nameSchema,
  activityId: z.string(),
  presetValues: z.record(z.string(), z.union([z.number(), z.string()])),
});

export const groupDraftSchema = z
  .object({
    id: z.string(),
    name: nameSchema,
    color: z.string().regex(/^#[\dA-F]{6}$/i),
    icon: z.enum(Object.keys(GROUP_ICONS)),
    activities: z.array(activitySchema),
    fields: z.array(fieldSchema),
    quickActions: z
      .array(quickActionSchema)
      .max(MAX_QUICK_ACTION_COUNT, i18n.t('groupValidation.quickActionLimit')),
  })
  .superRefine((draft, context) => {
    for (const quickAction of draft.quickActions) {
      const message = getQuickActionError(quickAction, draft);
      if (message) {
        context.addIssue({ code: 'custom', path: ['quickActions'], message });
      }
    }
  });

/** Returns the normalized GroupDraft, or throws its first validation error. */
export const parseGroupDraft = input => {
  const { data, error } = groupDraftSchema.safeParse(input);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new AppError(
      'GROUP_INVALID',
      `${path.join('.')} of group ${input.id} is invalid`,
      { reason: message },
    );
  }
  return data;
};
