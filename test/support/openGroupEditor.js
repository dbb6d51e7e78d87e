import { FULL_CATALOG } from './groupFixtures';
import { pressButton, renderApp } from './renderApp';

/** Renders the app over FULL_CATALOG and `records`, and edits the group Daily. */
export const openGroupEditor = async records => {
  const testContext = await renderApp({
    records: { ...FULL_CATALOG, ...records },
  });
  await pressButton('Options for Daily');
  await pressButton('Edit group');
  return testContext;
};
