import { getInitialScrollOffset } from '../../src/domain/timelineLayout';
import {
  buildEntry,
  buildFocusSession,
  buildInterval,
  buildMoment,
  parseTime,
} from '../support/builders';
import { buildTimelineLayout } from '../support/buildTimelineLayout';

/** Takes ranges such as '09:00-10:00'. */
const buildEntries = (...ranges) =>
  ranges.map(range => {
    const [start, end] = range.split('-');
    return buildEntry({ start, end });
  });

const listHours = ticks => ticks.map(tick => tick.minuteOfDay / 60);

const getHourAt = (layout, top) =>
  listHours(layout.ticks.filter(tick => tick.top <= top)).at(-1);

describe('blocks', () => {
  it('gives consecutive one-minute entries the full width', () => {
    const { blocks } = buildTimelineLayout(
      buildEntries('09:00-09:01', '09:01-09:02'),
    );

    expect(blocks).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
  });

  it('positions overlapping entries side by side', () => {
    const { blocks } = buildTimelineLayout(
      buildEntries('08:00-09:00', '08:15-08:45'),
    );

    expect(blocks).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
    ]);
  });

  it('widens a block into the free lanes after it', () => {
    const { blocks } = buildTimelineLayout(
      buildEntries('08:00-12:00', '08:10-09:00', '08:20-08:50', '10:00-11:00'),
    );

    expect(
      blocks.find(block => block.startAt === parseTime('10:00')),
    ).toMatchObject({ laneIndex: 1, laneSpan: 2 });
  });

  it('merges the shortest entries when maxLaneCount is exceeded', () => {
    const { blocks } = buildTimelineLayout(
      buildEntries('08:00-08:40', '08:10-08:45', '08:20-12:00', '08:30-11:00'),
    );

    expect(blocks.map(block => block.slices.length)).toEqual([1, 1, 2]);
    expect(blocks[2]).toMatchObject(buildInterval('08:00', '08:45'));
  });

  it('draws no segment for a pause', () => {
    const pauses = [buildInterval('10:00', '11:00')];

    const layout = buildTimelineLayout([
      buildEntry({ start: '09:00', end: '12:00', pauses }),
    ]);

    const [{ top, segments }] = layout.blocks;
    expect(
      segments.map(segment => getHourAt(layout, top + segment.top)),
    ).toEqual([9, 11]);
  });

  it('marks the time after now as planned', () => {
    const { blocks } = buildTimelineLayout(buildEntries('14:00-16:00'), {
      now: '14:30',
    });

    expect(blocks[0].segments).toMatchObject([
      { isPlanned: false },
      { isPlanned: true },
    ]);
  });

  it('includes a timer at the instant it starts', () => {
    const entries = [buildEntry({ start: '14:30', end: null })];

    expect(buildTimelineLayout(entries, { now: '14:30' }).blocks).toMatchObject(
      [{ height: 44 }],
    );
  });

  it('positions an entry from another zone at its own wall-clock time', () => {
    const entry = buildEntry({
      start: '2027-01-14T15:10+09:00',
      end: '2027-01-14T16:00+09:00',
      timeZone: 'Asia/Tokyo',
    });

    const layout = buildTimelineLayout([entry]);

    expect(getHourAt(layout, layout.blocks[0].top)).toBe(15);
  });
});

describe('gaps', () => {
  it('cover the unlogged time up to the current minute', () => {
    const { gaps } = buildTimelineLayout(buildEntries('09:00-10:00'), {
      now: '14:30:45',
    });

    expect(gaps).toMatchObject([
      buildInterval('00:00', '09:00'),
      buildInterval('10:00', '14:30'),
    ]);
  });

  it('start where the final pause of an entry starts', () => {
    const entry = buildEntry({
      end: '14:30',
      pauses: [buildInterval('09:30', '14:30')],
    });

    const { gaps } = buildTimelineLayout([entry]);

    expect(gaps.at(-1).startAt).toBe(parseTime('09:30'));
  });

  it('last at least 20 minutes', () => {
    const { gaps } = buildTimelineLayout(
      buildEntries('00:00-09:00', '09:19-10:00', '10:20-23:59'),
    );

    expect(gaps).toMatchObject([buildInterval('10:00', '10:20')]);
  });
});

describe('markers and focus bars', () => {
  it('clusters only the moments whose targets would overlap', () => {
    const { markers } = buildTimelineLayout(
      ['09:00', '09:05', '09:20', '12:00'].map(start => buildMoment({ start })),
    );

    expect(markers.map(marker => marker.slices.length)).toEqual([3, 1]);
  });

  it('positions a focus session at its hour', () => {
    const layout = buildTimelineLayout([], {
      focusSessions: [buildFocusSession({ start: '09:00' })],
    });

    expect(getHourAt(layout, layout.focusBars[0].top)).toBe(9);
  });
});

describe('daylight-saving days', () => {
  it.each([
    ['Europe/Berlin', '2027-03-28', [0, 1, 3, 4]],
    ['Europe/Berlin', '2026-10-25', [0, 1, 2, 2]],
    ['America/Havana', '2026-03-08', [1, 2, 3, 4]],
    ['Australia/Lord_Howe', '2026-10-04', [0, 1, 3, 4]],
  ])(
    'starts the axis of %s %s with the hours %j',
    (timeZone, date, expectedHours) => {
      const { ticks } = buildTimelineLayout([], { timeZone, date });

      expect(listHours(ticks).slice(0, 4)).toEqual(expectedHours);
    },
  );

  it('draws 23:10 of a 25-hour day after the 23:00 label', () => {
    const timeZone = 'Europe/Berlin';
    const entry = buildEntry({
      start: '2026-10-25T23:10+01:00',
      end: '2026-10-25T23:50+01:00',
      timeZone,
    });

    const layout = buildTimelineLayout([entry], {
      timeZone,
      date: '2026-10-25',
    });

    expect(getHourAt(layout, layout.blocks[0].top)).toBe(23);
  });
});

describe('getInitialScrollOffset', () => {
  const entries = [
    buildEntry({ start: '2027-01-13T23:00', end: '09:00' }),
    buildEntry({ start: '13:00', end: '14:00' }),
  ];

  it('shows now in the lower part of the viewport', () => {
    const layout = buildTimelineLayout(entries, { now: '20:00' });

    expect(layout.nowTop - getInitialScrollOffset(layout, 400)).toBe(300);
  });

  it('shows the first entry that starts on a past day', () => {
    const layout = buildTimelineLayout(entries);

    expect(layout.blocks[1].top - getInitialScrollOffset(layout, 400)).toBe(80);
  });
});
