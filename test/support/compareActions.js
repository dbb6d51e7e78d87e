import { screen } from '@testing-library/react-native';
import { CATALOG_RECORDS } from './comparisonFixtures';
import { openInsights } from './insights';
import { pickDateOrTime, pressButton, pressControl } from './renderApp';

/** Opens Compare as a Pro user. `options` are those of `openInsights`. */
export const openCompare = async (entries, options) => {
  const testContext = await openInsights({
    records: { ...CATALOG_RECORDS, entries },
    ...options,
  });
  await pressButton('Compare');
  return testContext;
};

const getPickerPattern = pickerName => new RegExp(`^${pickerName}: `);

/** Returns what a picker displays, such as "Yesterday, 2h" for 'First day'. */
export const getPickerText = pickerName => {
  const name = getPickerPattern(pickerName);
  return screen
    .getByRole('button', { name })
    .props.accessibilityLabel.replace(name, '');
};

export const pickActivity = async (pickerName, activityName) => {
  await pressButton(getPickerPattern(pickerName));
  await pressControl('radio', activityName);
};

export const pickDay = async (pickerName, date) => {
  await pressButton(getPickerPattern(pickerName));
  await pickDateOrTime(date);
};
