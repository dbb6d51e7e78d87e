import { AppError } from './AppError';
import { isActive } from './catalog';
import { countCodePoints } from './text';
import { isOpen } from './timers';

const MAX_TEXT_LENGTH = 2000;

/** Validates a note or the value of a text field. */
export const getTextError = text => {
  const length = countCodePoints(text);
  return length > MAX_TEXT_LENGTH
    ? new AppError(
        'ENTRY_TEXT_TOO_LONG',
        `text must have at most ${MAX_TEXT_LENGTH} code points, received ${length}`,
        { max: MAX_TEXT_LENGTH, excess: length - MAX_TEXT_LENGTH },
      )
    : null;
};

const getRangeErrorCode = ({ min, max }) => {
  if (min === null) {
    return 'NUMBER_ABOVE_MAX';
  }
  return max === null ? 'NUMBER_BELOW_MIN' : 'NUMBER_OUT_OF_RANGE';
};

const getNumberError = (value, { min, max }) => {
  if (!Number.isFinite(value)) {
    return new AppError(
      'NUMBER_INVALID',
      `value must be a finite number, received ${value}`,
    );
  }
  if (value < (min ?? -Infinity) || value > (max ?? Infinity)) {
    return new AppError(
      getRangeErrorCode({ min, max }),
      `value must be within min ${min} and max ${max}, received ${value}`,
      { min, max },
    );
  }
  return null;
};

const getChoiceError = (value, { options }) =>
  options.some(option => option.id === value && isActive(option))
    ? null
    : new AppError(
        'CHOICE_INVALID',
        `value must be the id of an active option, received ${value}`,
      );

// A field's kind can change before it is saved, after a preset was set for it.
const createKindError = ({ id, kind }) =>
  new AppError('VALUE_KIND_MISMATCH', `field ${id} requires a ${kind} value`);

const VALIDATORS = {
  number: getNumberError,
  choice: getChoiceError,
  text: (value, field) =>
    typeof value === 'string' ? getTextError(value) : createKindError(field),
  photo: (value, field) =>
    Array.isArray(value) ? null : createKindError(field),
};

export const isRequiredField = field => field.required && isActive(field);

/**
 * @param {Field} field
 * @param {number | string | string[] | undefined} value Undefined when empty.
 * @returns {AppError | null}
 */
export const getFieldValueError = (field, value) => {
  if (value !== undefined) {
    return VALIDATORS[field.kind](value, field);
  }
  return isRequiredField(field)
    ? new AppError('FIELD_REQUIRED', `field ${field.id} requires a value`, {
        label: field.label,
      })
    : null;
};

/** Returns those of `values` that are valid for one of `fields`. */
export const filterValidValues = (values, fields) =>
  Object.fromEntries(
    fields
      .filter(field => field.id in values)
      .filter(field => getFieldValueError(field, values[field.id]) === null)
      .map(field => [field.id, values[field.id]]),
  );

export const listMissingFields = (entry, group) =>
  group.fields.filter(
    field => isRequiredField(field) && entry.values[field.id] === undefined,
  );

/** An open timer is exempt, because its values are requested when it stops. */
export const needsDetails = (entry, group) =>
  !isOpen(entry) && listMissingFields(entry, group).length > 0;
