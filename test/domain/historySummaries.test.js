import { MINUTE_MS } from '../../src/domain/durations';
import {
  createStackedBars,
  listRingRanges,
} from '../../src/domain/historySummaries';
import {
  buildActivity,
  buildCatalog,
  buildEntry,
  buildGroup,
  buildInterval,
  buildMoment,
  TODAY,
} from '../support/builders';
import { sliceEntries } from '../support/sliceEntries';

const catalog = buildCatalog({
  groups: [buildGroup({ id: 'media' }), buildGroup({ id: 'travel' })],
  activities: [
    buildActivity({ id: 'podcast', groupId: 'media' }),
    buildActivity({ id: 'commute', groupId: 'travel' }),
  ],
});

describe('createStackedBars', () => {
  const slices = sliceEntries([
    buildEntry({ activityId: 'commute', start: '08:00', end: '09:00' }),
    buildEntry({ activityId: 'podcast', start: '08:15', end: '08:45' }),
  ]);
  const days = [{ date: TODAY, slices }];

  it('uses the union as the total of a bar', () => {
    expect(createStackedBars(days, catalog).bars[0].totalMs).toBe(
      60 * MINUTE_MS,
    );
  });

  it('makes segments proportional, with the largest group first', () => {
    expect(createStackedBars(days, catalog).bars[0].segments).toMatchObject([
      { group: { id: 'travel' }, share: 2 / 3 },
      { group: { id: 'media' }, share: 1 / 3 },
    ]);
  });
});

describe('listRingRanges', () => {
  it('omits pauses', () => {
    const entry = buildEntry({
      activityId: 'commute',
      start: '01:00',
      end: '04:00',
      pauses: [buildInterval('02:00', '03:00')],
    });

    expect(listRingRanges(sliceEntries([entry]), catalog)[0].ranges).toEqual([
      { startMinute: 60, endMinute: 120 },
      { startMinute: 180, endMinute: 240 },
    ]);
  });

  it('includes moments on a day without logged time', () => {
    const moment = buildMoment({ activityId: 'podcast', start: '10:00' });

    expect(listRingRanges(sliceEntries([moment]), catalog)[0].ranges).toEqual([
      { startMinute: 600, endMinute: 600 },
    ]);
  });
});
