import { z } from 'zod';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

/**
 * The settings of format version 1. Parsing drops every other key, so the app
 * lock and the calendar ids neither leave a device nor arrive on one. The ranges
 * are literals, so that a narrower range in the app never rejects a released file.
 */
export const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  opensEntrySheet: z.boolean(),
  showsNamesOnLockScreen: z.boolean(),
  focus: z.object({
    focusMin: z.int().min(5).max(90),
    shortMin: z.int().min(1).max(30),
    longMin: z.int().min(5).max(60),
    longEvery: z.int().min(2).max(8),
    dailyGoal: z.int().min(1).max(20),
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
