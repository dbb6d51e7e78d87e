import { AppError } from './AppError';

// A double represents every decimal number of up to 15 digits.
const MAX_DIGIT_COUNT = 15;

const UNGROUPED_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP_NUMBER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED_NUMBER =
  /^[+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

const createFailure = (code, text, params) => ({
  value: null,
  error: new AppError(code, `text is not a valid number: "${text}"`, params),
});

const removeGrouping = text => {
  const separator = text.match(GROUPED_NUMBER)?.[1];
  return separator === undefined || UNGROUPED_NUMBER.test(text)
    ? text
    : text.replaceAll(separator, '');
};

/**
 * Parses typed text with a decimal comma or point. `value` is null for blank
 * text and when there is an `error`.
 *
 * @param {{ groupingSeparator: string, decimalSeparator: string }} locale
 * @returns {{ value: number | null, error: AppError | null }}
 */
export const parseNumber = (input, { groupingSeparator, decimalSeparator }) => {
  const text = input.trim().replace(/^[−–]/, '-');
  if (text === '') {
    return { value: null, error: null };
  }
  if (text.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return createFailure('NUMBER_TOO_LONG', text, { max: MAX_DIGIT_COUNT });
  }
  if (text.match(SINGLE_GROUP_NUMBER)?.[1] === groupingSeparator) {
    return createFailure('NUMBER_AMBIGUOUS', text, {
      text,
      integer: text.replace(groupingSeparator, ''),
      decimal: text.replace(groupingSeparator, decimalSeparator),
    });
  }

  const ungroupedText = removeGrouping(text);
  return UNGROUPED_NUMBER.test(ungroupedText)
    ? { value: Number(ungroupedText.replace(',', '.')), error: null }
    : createFailure('NUMBER_INVALID', text);
};

/** Returns ungrouped text that `parseNumber` reads back as `value`. */
export const formatNumberInput = (value, { decimalSeparator }) =>
  value
    .toLocaleString('en-US', {
      useGrouping: false,
      maximumSignificantDigits: MAX_DIGIT_COUNT,
    })
    .replace('.', decimalSeparator);
