import { AppError } from './AppError';
import { getFieldValueError, getTextError } from './fieldValidation';

// An earlier year is mistyped, and a backup or the watch could not represent it.
const MIN_YEAR = 1971;
const MIN_TIMESTAMP_MS = Date.UTC(MIN_YEAR, 0);

const isSameValue = (left, right) =>
  JSON.stringify(left) === JSON.stringify(right);

/** Returns the `properties` that differ from those of `savedEntry`. */
export const getEntryChanges = (savedEntry, properties) =>
  Object.fromEntries(
    Object.entries(properties).filter(
      ([name, value]) => !isSameValue(value, savedEntry[name]),
    ),
  );

const getTimeError = (name, timestampMs, now) => {
  if (timestampMs < MIN_TIMESTAMP_MS) {
    return new AppError(
      'TIME_TOO_EARLY',
      `${name} must be at least ${MIN_TIMESTAMP_MS}, received ${timestampMs}`,
      { year: MIN_YEAR },
    );
  }
  if (timestampMs > now) {
    return new AppError(
      'TIME_IN_FUTURE',
      `${name} must be at most ${now}, received ${timestampMs}`,
    );
  }
  return null;
};

const getOrderError = ({ startAt, endAt }) =>
  endAt > startAt
    ? null
    : new AppError(
        'END_NOT_AFTER_START',
        `endAt must be greater than startAt ${startAt}, received ${endAt}`,
      );

/**
 * The rules of the entry forms and commands. With `savedEntry`, only what differs
 * from it is validated, so an entry stays editable after its fields change.
 * `validatesAllFields` also validates the unchanged field values.
 *
 * @returns {Array<{ path: string[], error: AppError }>}
 */
export const listEntryErrors = (
  entry,
  { fields, savedEntry, now, validatesAllFields = false },
) => {
  const getBoundError = name =>
    entry[name] === savedEntry?.[name]
      ? null
      : getTimeError(name, entry[name], now);
  const hasEnd = entry.kind === 'timed' && entry.endAt !== null;
  const changedFields = fields.filter(
    ({ id }) =>
      validatesAllFields ||
      !savedEntry ||
      !isSameValue(entry.values[id], savedEntry.values[id]),
  );

  return [
    { path: ['startAt'], error: getBoundError('startAt') },
    {
      path: ['endAt'],
      error: hasEnd ? (getBoundError('endAt') ?? getOrderError(entry)) : null,
    },
    ...changedFields.map(field => ({
      path: ['values', field.id],
      error: getFieldValueError(field, entry.values[field.id]),
    })),
    { path: ['note'], error: getTextError(entry.note) },
  ].filter(({ error }) => error !== null);
};

/** Takes the arguments of `listEntryErrors`, and throws the first error. */
export const assertValidEntry = (entry, options) => {
  const unknownFieldId = Object.keys(entry.values).find(
    fieldId => !options.fields.some(field => field.id === fieldId),
  );
  if (unknownFieldId !== undefined) {
    throw new RangeError(
      `values must belong to the group of activity ${entry.activityId}, received field ${unknownFieldId}`,
    );
  }

  const [failure] = listEntryErrors(entry, options);
  if (failure) {
    throw failure.error;
  }
};
