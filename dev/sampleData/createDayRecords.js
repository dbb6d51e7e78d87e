import {
  HOURS,
  MINUTE_MS,
  MINUTES_PER_HOUR,
  SECOND_MS,
} from '../../src/domain/durations';
import {
  getBreakPhase,
  getPhaseDurationMs,
} from '../../src/domain/focusPhases';
import { getTimestampAtMinute } from '../../src/domain/localTime';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { pickRandomItem } from './randomValues';

const FOCUS_START_HOURS = [9.25, 9.8, 10.35, 15, 15.75, 16.5];
const FOCUS_PROBABILITY = { weekday: 0.8, weekend: 0.12 };
const EARLY_END = { probability: 0.12, durationMs: 14 * MINUTE_MS };
const REFLECTION = { probability: 0.45, hour: 22.5 };
const EVENT_HOURS = [9, 11, 14, 16, 18];
const EVENT_PROBABILITY = { weekday: 0.55, weekend: 0.15 };
const EVENT_MINUTES = [30, 45, 60];

const REFLECTION_TEXTS = [
  'Ran before sunrise and the outline came together in one sitting.',
  'Too many small things today. Tomorrow starts with the hard part.',
  'A slow afternoon. The walk helped more than the second coffee.',
  'Wrote at the café for a change, and forgot to check the time.',
  'Early night. The book is getting good.',
];

const getDayProbability = (probabilities, day) =>
  day.isWeekend ? probabilities.weekend : probabilities.weekday;

const createCompletedPhase = ({ createId, timeZone }, phase, startAt) => {
  const durationMs = getPhaseDurationMs(phase, DEFAULT_SETTINGS.focus);
  return {
    id: createId(),
    phase,
    state: 'completed',
    plannedSec: durationMs / SECOND_MS,
    startAt,
    endAt: startAt + durationMs,
    pauses: [],
    timeZone,
    linkedActivityId: null,
  };
};

export const createFocusSessions = (generator, day) => {
  const { random, now } = generator;
  const startHours = FOCUS_START_HOURS.filter(
    () => random() < getDayProbability(FOCUS_PROBABILITY, day),
  );

  const sessions = [];
  let completedCount = 0;
  for (const hour of startHours) {
    const startAt = getTimestampAtMinute(day, hour * MINUTES_PER_HOUR);
    const session = createCompletedPhase(generator, 'focus', startAt);
    if (random() < EARLY_END.probability) {
      const endAt = startAt + EARLY_END.durationMs;
      sessions.push({ ...session, state: 'ended', endAt });
    } else {
      completedCount += 1;
      const breakPhase = getBreakPhase(completedCount, DEFAULT_SETTINGS.focus);
      sessions.push(
        session,
        createCompletedPhase(generator, breakPhase, session.endAt),
      );
    }
  }
  return sessions.filter(session => session.endAt <= now);
};

export const createReflections = ({ random, createId, now, timeZone }, day) => {
  const createdAt = getTimestampAtMinute(
    day,
    REFLECTION.hour * MINUTES_PER_HOUR,
  );
  if (createdAt > now || random() > REFLECTION.probability) {
    return [];
  }
  return [
    {
      id: createId(),
      date: day.date,
      text: pickRandomItem(random, REFLECTION_TEXTS),
      photoIds: [],
      createdAt,
      timeZone,
    },
  ];
};

export const createCalendarDay = ({ random }, day) => {
  const scheduledMinutes = HOURS.map(hour => {
    const hasEvent =
      EVENT_HOURS.includes(hour) &&
      random() < getDayProbability(EVENT_PROBABILITY, day);
    return hasEvent ? pickRandomItem(random, EVENT_MINUTES) : 0;
  });
  return {
    date: day.date,
    eventCounts: scheduledMinutes.map(minutes => (minutes > 0 ? 1 : 0)),
    scheduledMinutes,
  };
};
