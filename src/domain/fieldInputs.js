/**
 * A field's input is what its form control holds: text for a number or text
 * field, an option id or null for a choice, and photo ids for a photo field.
 */
import { formatNumberInput, parseNumber } from './parseNumber';

const EMPTY_INPUTS = { number: '', text: '', choice: null, photo: [] };
const WIDE_RANGE = 1000;
const WIDE_RANGE_STEP = 10;
const STEP_FRACTION_DIGITS = 10;

export const isEmptyInput = input =>
  typeof input === 'string'
    ? input.trim() === ''
    : input === null || input.length === 0;

const getFieldInput = (field, value, locale) => {
  if (value === undefined) {
    return EMPTY_INPUTS[field.kind];
  }
  return field.kind === 'number' ? formatNumberInput(value, locale) : value;
};

/** Returns the input of each of `fields`, by field id. */
export const getFieldInputs = (fields, values, locale) =>
  Object.fromEntries(
    fields.map(field => [
      field.id,
      getFieldInput(field, values[field.id], locale),
    ]),
  );

const parseFieldInput = (field, input, locale) => {
  if (field.kind === 'number') {
    return parseNumber(input, locale);
  }
  return { value: field.kind === 'text' ? input.trim() : input, error: null };
};

/**
 * Both results are by field id. Empty and malformed inputs have no value.
 *
 * @returns {{ values: object, errors: Record<string, AppError> }}
 */
export const parseFieldInputs = (fields, inputs, locale) => {
  const values = {};
  const errors = {};
  for (const field of fields.filter(({ id }) => !isEmptyInput(inputs[id]))) {
    const { value, error } = parseFieldInput(field, inputs[field.id], locale);
    if (error) {
      errors[field.id] = error;
    } else {
      values[field.id] = value;
    }
  }
  return { values, errors };
};

/** Moves a number input one step in `direction` (1 or -1), within its range. */
export const stepNumberInput = ({ field, input, direction, locale }) => {
  const { min, max } = field;
  const isWideRange = max !== null && max - (min ?? 0) >= WIDE_RANGE;
  const step = isWideRange ? WIDE_RANGE_STEP : 1;
  const sum = (parseNumber(input, locale).value ?? 0) + direction * step;
  // Rounding removes binary floating-point error, as in 1.1 - 1.
  const value = Number(sum.toFixed(STEP_FRACTION_DIGITS));

  return formatNumberInput(
    Math.min(Math.max(value, min ?? -Infinity), max ?? Infinity),
    locale,
  );
};
