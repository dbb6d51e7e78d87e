import { CALENDAR_DAY_TABLE } from '../database/calendarDayRepository';
import {
  ACTIVITY_TABLE,
  FIELD_TABLE,
  GROUP_TABLE,
  QUICK_ACTION_TABLE,
} from '../database/catalogRepository';
import { ENTRY_TABLE, TOMBSTONE_TABLE } from '../database/entryRepository';
import { FOCUS_SESSION_TABLE } from '../database/focusSessionRepository';
import { REFLECTION_TABLE } from '../database/reflectionRepository';

/** The table of each collection but `photos`, whose rows depend on files. */
export const COLLECTION_TABLES = {
  groups: GROUP_TABLE,
  activities: ACTIVITY_TABLE,
  fields: FIELD_TABLE,
  quickActions: QUICK_ACTION_TABLE,
  entries: ENTRY_TABLE,
  tombstones: TOMBSTONE_TABLE,
  focusSessions: FOCUS_SESSION_TABLE,
  reflections: REFLECTION_TABLE,
  calendarDays: CALENDAR_DAY_TABLE,
};
