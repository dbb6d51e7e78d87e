import { BASIC_CATALOG } from './builders';
import { pressButton, renderApp } from './renderApp';

/** Opens today's Day view with `records` added to BASIC_CATALOG. */
export const renderDayView = async (records, options) => {
  const testContext = await renderApp({
    records: { ...BASIC_CATALOG, ...records },
    ...options,
  });
  await pressButton('Open today’s timeline');
  return testContext;
};
