import { BASIC_CATALOG } from './builders';
import { openTab, renderApp } from './renderApp';

/** Takes the options of `renderApp`, with `focus` for `settings.focus`. */
export const renderFocusTab = async ({
  focusSessions = [],
  focus,
  records,
  ...options
} = {}) => {
  const testContext = await renderApp({
    now: '09:15',
    settings: { focus },
    records: { ...BASIC_CATALOG, focusSessions, ...records },
    ...options,
  });
  await openTab('Focus');
  return testContext;
};
