import { readFileSync } from 'node:fs';
import { GROUP_ICONS } from '../../src/constants/groupIcons';
import { ACCENT_COLORS, THEME_COLORS } from '../../src/constants/theme';
import changeBatch from '../fixtures/watch/changeBatch.json';
import liveActivityState from '../fixtures/watch/liveActivityState.json';
import snapshot from '../fixtures/watch/snapshot.json';
import {
  buildActivity,
  buildEntry,
  buildFocusSession,
} from '../support/builders';
import { createWatchTestContext } from '../support/createWatchTestContext';

const readSwiftFile = path => readFileSync(`ios/${path}.swift`, 'utf8');

const MESSAGE_SOURCE = [
  'HourgroveWatch/Model/EntryRecord',
  'HourgroveWatch/Model/WatchMessages',
  'Shared/FocusActivityAttributes',
  'Shared/FocusCountdown',
]
  .map(readSwiftFile)
  .join('\n');

const listCaptures = (source, pattern) =>
  [...source.matchAll(pattern)].map(match => match[1]);

// Message types declare only stored properties or cases. Methods are in extensions.
const listMemberNames = typeName => {
  const [, body] = MESSAGE_SOURCE.match(
    new RegExp(`(?:struct|enum) ${typeName}: [^{]*Codable[^{]*{([^{}]*)}`),
  );
  return listCaptures(body, /^\s*(?:let|var|case) (\w+)/gm);
};

describe('the Swift side of the watch protocol', () => {
  it.each([
    ['ChangeBatch', changeBatch],
    ['EntryRecord', changeBatch.records[0]],
    ['PauseInterval', changeBatch.records[0].pauses[0]],
    ['WatchSnapshot', snapshot],
    ['WatchGroup', snapshot.groups[0]],
    ['WatchActivity', snapshot.groups[0].activities[0]],
    ['FocusCountdown', snapshot.focus],
    ['NextBreak', snapshot.focus.nextBreak],
    ['ContentState', liveActivityState],
  ])(
    'declares %s with exactly the keys of its fixture',
    (typeName, fixture) => {
      expect(listMemberNames(typeName)).toEqual(Object.keys(fixture));
    },
  );

  it.each([
    ['EntryKind', ['moment', 'timed']],
    ['EntryState', ['running', 'paused', 'stopped', 'autoStopped']],
    ['FocusPhase', ['focus', 'shortBreak', 'longBreak']],
  ])(
    'declares %s with the values of the database',
    (typeName, expectedCases) => {
      expect(listMemberNames(typeName)).toEqual(expectedCases);
    },
  );

  it('has the version of the fixtures', () => {
    expect(MESSAGE_SOURCE).toContain(
      `static let version = ${snapshot.version}\n`,
    );
  });

  it('has a symbol for every group icon', () => {
    const source = readSwiftFile('HourgroveWatch/Views/GroupAppearance');

    expect(listCaptures(source, /"(\w+)": "/g).sort()).toEqual(
      Object.keys(GROUP_ICONS).sort(),
    );
  });

  it.each(
    [
      ...readSwiftFile('Shared/Palette').matchAll(
        /let (\w+) = Color\(hex: "(.+)"\)/g,
      ),
    ].map(match => match.slice(1)),
  )('takes the colour %s from the dark theme', (name, color) => {
    expect(color).toBe(THEME_COLORS.dark[name] ?? ACCENT_COLORS[name].dark);
  });
});

describe('the JavaScript side of the watch protocol', () => {
  const receiveFixture = async () => {
    const testContext = await createWatchTestContext({
      records: {
        activities: [buildActivity()],
        entries: [buildEntry({ id: 'entry-2', start: '14:00', end: null })],
        focusSessions: [buildFocusSession({ start: '14:20', end: null })],
      },
    });
    await testContext.receiveMessages(JSON.stringify(changeBatch));
    return testContext;
  };

  it('stores the record of changeBatch.json', async () => {
    const { listEntries } = await receiveFixture();

    const [entry] = await listEntries();
    expect(entry).toMatchObject(changeBatch.records[0]);
  });

  it('produces snapshot.json', async () => {
    const { connectionState } = await receiveFixture();

    expect(connectionState.snapshot).toEqual(snapshot);
  });

  it('produces liveActivityState.json', async () => {
    const { services } = await receiveFixture();

    expect(services.liveActivity.state.content).toEqual(liveActivityState);
  });
});
