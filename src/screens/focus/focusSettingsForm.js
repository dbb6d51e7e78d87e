import { z } from 'zod';
import {
  FOCUS_SETTING_RANGES,
  MAX_GOAL_LABEL_LENGTH,
} from '../../domain/focusSettings';
import { countCodePoints } from '../../domain/text';
import i18n from '../../localization/i18n';

const mapIntegerSettings = getValue =>
  Object.fromEntries(
    Object.keys(FOCUS_SETTING_RANGES).map(name => [name, getValue(name)]),
  );

const createIntegerSchema = name => {
  const { min, max } = FOCUS_SETTING_RANGES[name];
  const message = i18n.t('focusSettings.outOfRange', { min, max });
  return z
    .string()
    .trim()
    .regex(/^\d{1,9}$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
};

/** Converts the form's text values to the properties of `settings.focus`. */
export const FOCUS_SETTINGS_SCHEMA = z.object({
  ...mapIntegerSettings(createIntegerSchema),
  goalLabel: z
    .string()
    .trim()
    .refine(
      label => countCodePoints(label) <= MAX_GOAL_LABEL_LENGTH,
      i18n.t('focusSettings.labelTooLong', { max: MAX_GOAL_LABEL_LENGTH }),
    ),
});

export const getFormValues = focusSettings => ({
  ...mapIntegerSettings(name => String(focusSettings[name])),
  goalLabel: focusSettings.goalLabel,
});
