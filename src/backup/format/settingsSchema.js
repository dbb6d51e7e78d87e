import { z } from 'zod';
import { FOCUS_SETTING_RANGES } from '../../domain/focusSettings';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

const createFocusInteger = name =>
  z
    .int()
    .min(FOCUS_SETTING_RANGES[name].min)
    .max(FOCUS_SETTING_RANGES[name].max);

/**
 * The settings of format version 1. Parsing drops every other key, so the app
 * lock and the calendar ids neither leave a device nor arrive on one.
 */
export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  opensEntrySheet: z.boolean(),
  showsNamesOnLockScreen: z.boolean(),
  focus: z.object({
    focusMin: createFocusInteger('focusMin'),
    shortMin: createFocusInteger('shortMin'),
    longMin: createFocusInteger('longMin'),
    longEvery: createFocusInteger('longEvery'),
    dailyGoal: createFocusInteger('dailyGoal'),
    goalLabel: z.string(),
    linkedActivityId: z.string().nullable(),
  }),
  chartPrefs: z.array(z.object({ metric: z.string(), visible: z.boolean() })),
  weatherConfig: z
    .object({
      mode: z.enum(['approx', 'city']),
      cityName: z.string().nullable(),
      lat: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
      lon: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
    })
    .nullable(),
});
