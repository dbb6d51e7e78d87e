import { screen } from '@testing-library/react-native';
import { invalidateDatabaseQueries } from '../../../src/store/databaseApi';
import { openCompare } from '../../support/compareActions';
import { CHANGED_DAY_ENTRIES } from '../../support/comparisonFixtures';

const openCompareWithOwnership = async ownership => {
  const testContext = await openCompare(CHANGED_DAY_ENTRIES);
  testContext.services.purchaseStore.state.ownership = ownership;
  await testContext.enterForeground();
  return testContext;
};

describe('the Pro gate of Compare', () => {
  it('removes the comparison when Pro is revoked', async () => {
    await openCompareWithOwnership('notOwned');

    expect(
      screen.queryByRole('radio', { name: 'Two days' }),
    ).not.toBeOnTheScreen();
  });

  it.each([
    ['owned', 1],
    ['notOwned', 0],
  ])(
    'with ownership %s has %i active day queries',
    async (ownership, expectedCount) => {
      const { dispatchAction, getState } =
        await openCompareWithOwnership(ownership);

      await dispatchAction(invalidateDatabaseQueries());

      const queries = Object.values(getState().databaseApi.queries);
      expect(
        queries.filter(query => query.endpointName === 'getDayRanges'),
      ).toHaveLength(expectedCount);
    },
  );
});
