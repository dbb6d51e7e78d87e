import { z } from 'zod';
import { isSameName } from '../../domain/catalogItems';
import { parseFieldInputs } from '../../domain/fieldInputs';
import { getFieldValueError } from '../../domain/fieldValidation';
import {
  ACTIVITY_MODES,
  autoStopMinutesSchema,
  nameSchema,
  rangeCheck,
  unitSchema,
} from '../../domain/groupSchemas';
import { parseNumber } from '../../domain/parseNumber';
import { getErrorMessage } from '../../localization/getErrorMessage';
import i18n from '../../localization/i18n';

const includesName = (names, name) =>
  names.some(otherName => isSameName(otherName, name));

const createUniqueNameSchema = otherNames =>
  nameSchema.refine(
    name => !includesName(otherNames, name),
    i18n.t('groupValidation.nameTaken'),
  );

const createNumberInputSchema = locale =>
  z.string().transform((text, context) => {
    const { value, error } = parseNumber(text, locale);
    if (error) {
      context.addIssue(getErrorMessage(error));
    }
    return value;
  });

// useFieldArray reserves the property `id`.
const optionRowsSchema = z
  .array(z.object({ optionId: z.int(), label: nameSchema }))
  .superRefine((rows, context) => {
    const labels = rows.map(row => row.label);
    labels.forEach((label, index) => {
      if (includesName(labels.slice(0, index), label)) {
        context.addIssue({
          code: 'custom',
          path: [index, 'label'],
          message: i18n.t('groupValidation.nameTaken'),
        });
      }
    });
  });

export const createActivityFormSchema = ({ otherNames, locale }) =>
  z.object({
    name: createUniqueNameSchema(otherNames),
    mode: z.enum(ACTIVITY_MODES),
    autoStopMinutes: createNumberInputSchema(locale).pipe(
      autoStopMinutesSchema,
    ),
  });

/** The inputs of the kinds that are not selected are neither checked nor output. */
export const createFieldFormSchema = ({ otherNames, locale }) => {
  const baseSchema = z.object({
    label: createUniqueNameSchema(otherNames),
    required: z.boolean(),
  });

  return z.discriminatedUnion('kind', [
    baseSchema
      .extend({
        kind: z.literal('number'),
        unit: unitSchema,
        min: createNumberInputSchema(locale),
        max: createNumberInputSchema(locale),
      })
      .check(rangeCheck),
    baseSchema.extend({
      kind: z.literal('choice'),
      optionRows: optionRowsSchema,
    }),
    baseSchema.extend({ kind: z.enum(['text', 'photo']) }),
  ]);
};

const createPresetsSchema = (fields, locale) =>
  z.transform((inputs, context) => {
    const { values, errors } = parseFieldInputs(fields, inputs, locale);
    for (const field of fields) {
      const error =
        errors[field.id] ?? getFieldValueError(field, values[field.id]);
      if (error) {
        context.addIssue({
          code: 'custom',
          path: [field.id],
          message: getErrorMessage(error),
        });
      }
    }
    return values;
  });

export const createQuickActionFormSchema = ({
  otherNames,
  activities,
  fields,
  locale,
}) =>
  z.object({
    label: createUniqueNameSchema(otherNames),
    activityId: z.custom(
      id => activities.some(activity => activity.id === id),
      i18n.t('groupValidation.activityRequired'),
    ),
    presetValues: createPresetsSchema(fields, locale),
  });
