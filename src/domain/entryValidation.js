import { AppError } from './AppError';
import { getFieldValueError, getTextError } from './fieldValidation';

const isSameValue = (left, right) =>
  JSON.stringify(left) === JSON.stringify(right);

/** Returns the `properties` that differ from those of `savedEntry`. */
export const getEntryChanges = (savedEntry, properties) =>
  Object.fromEntries(
    Object.entries(properties).filter(
      ([name, value]) => !isSameValue(value, savedEntry[name]),
    ),
  );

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
  const getFutureError = name =>
    entry[name] > now && entry[name] !== savedEntry?.[name]
      ? new AppError(
          'TIME_IN_FUTURE',
          `${name} must be at most ${now}, received ${entry[name]}`,
        )
      : null;
  const hasEnd = entry.kind === 'timed' && entry.endAt !== null;
  const changedFields = fields.filter(
    ({ id }) =>
      validatesAllFields ||
      !savedEntry ||
      !isSameValue(entry.values[id], savedEntry.values[id]),
  );

  return [
    { path: ['startAt'], error: getFutureError('startAt') },
    {
      path: ['endAt'],
      error: hasEnd ? (getFutureError('endAt') ?? getOrderError(entry)) : null,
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
