import { cross } from 'd3-array';
import fc from 'fast-check';
import {
  arbitraryHistory,
  PROPERTY_OPTIONS,
} from '../support/arbitraryHistory';
import { buildTimelineLayout } from '../support/buildTimelineLayout';
import { sliceEntries } from '../support/sliceEntries';

describe('the layout of any day', () => {
  const assertForAnyDay = assertLayout =>
    fc.assert(
      fc.property(arbitraryHistory, ({ entries, ...options }) => {
        assertLayout(
          buildTimelineLayout(entries, options),
          sliceEntries(entries, options),
        );
      }),
      PROPERTY_OPTIONS,
    );

  const isBefore = (a, b) =>
    a.top + a.height <= b.top || a.laneIndex + a.laneSpan <= b.laneIndex;

  it('has each entry in exactly one touch target of at least 44 points', () => {
    assertForAnyDay(({ blocks, markers }, slices) => {
      const reachableSlices = [...blocks, ...markers]
        .filter(target => target.height >= 44)
        .flatMap(target => target.slices);

      const listIds = items => items.map(slice => slice.record.id).sort();
      expect(listIds(reachableSlices)).toEqual(listIds(slices));
    });
  });

  it('has no block that covers another', () => {
    assertForAnyDay(({ blocks }) => {
      const overlappingPairs = cross(blocks, blocks).filter(
        ([a, b]) => a !== b && !isBefore(a, b) && !isBefore(b, a),
      );

      expect(overlappingPairs).toEqual([]);
    });
  });
});
