import {
  clipIntervals,
  invertIntervals,
  mergeIntervals,
} from '../../src/domain/intervals';

const buildIntervals = (...pairs) =>
  pairs.map(([startAt, endAt]) => ({ startAt, endAt }));

describe('clipIntervals', () => {
  it('shortens an interval to the bounds', () => {
    expect(clipIntervals(buildIntervals([0, 9]), 2, 5)).toEqual(
      buildIntervals([2, 5]),
    );
  });

  it('omits intervals that only touch the bounds', () => {
    expect(clipIntervals(buildIntervals([0, 2], [5, 9]), 2, 5)).toEqual([]);
  });
});

describe('mergeIntervals', () => {
  it.each([
    ['overlapping', [3, 9], [0, 5]],
    ['adjacent', [0, 5], [5, 9]],
    ['nested', [0, 9], [2, 3]],
  ])('merges %s intervals', (_name, first, second) => {
    expect(mergeIntervals(buildIntervals(first, second))).toEqual(
      buildIntervals([0, 9]),
    );
  });

  it('does not mutate its argument', () => {
    const intervals = buildIntervals([3, 9], [0, 5]);

    mergeIntervals(intervals);

    expect(intervals).toEqual(buildIntervals([3, 9], [0, 5]));
  });
});

describe('invertIntervals', () => {
  it('returns the uncovered parts of the bounds', () => {
    expect(invertIntervals(buildIntervals([6, 12], [2, 4]), 0, 9)).toEqual(
      buildIntervals([0, 2], [4, 6]),
    );
  });

  it('returns the bounds when there are no intervals', () => {
    expect(invertIntervals([], 0, 9)).toEqual(buildIntervals([0, 9]));
  });
});
