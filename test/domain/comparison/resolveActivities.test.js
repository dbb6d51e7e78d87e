import { resolveActivities } from '../../../src/domain/comparison/resolveActivities';
import { buildActivity, buildCatalog } from '../../support/builders';
import { CATALOG, CHANGED_DAY_ENTRIES } from '../../support/comparisonFixtures';
import { sliceEntries } from '../../support/sliceEntries';

describe('resolveActivities', () => {
  it.each([
    ['defaults to the most-logged', [null, null], ['deep-work', 'run']],
    ['keeps a picked id without entries', ['read'], ['read']],
    ['keeps an id that is picked twice', ['run', 'run'], ['run', 'run']],
    [
      'replaces a deleted id with an unused one',
      ['deleted', 'deep-work'],
      ['run', 'deep-work'],
    ],
  ])('%s', (_, pickedIds, expectedIds) => {
    const activities = resolveActivities({
      pickedIds,
      catalog: CATALOG,
      slices: sliceEntries(CHANGED_DAY_ENTRIES),
    });

    expect(activities.map(activity => activity.id)).toEqual(expectedIds);
  });

  it('returns null if the only activity is archived and has no entry', () => {
    const catalog = buildCatalog({
      activities: [buildActivity({ archivedAt: 1 })],
    });

    expect(
      resolveActivities({ pickedIds: [null], catalog, slices: [] }),
    ).toBeNull();
  });
});
