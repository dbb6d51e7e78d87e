import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import {
  buildEntry,
  buildField,
  buildFocusSession,
  buildMoment,
} from '../../support/builders';
import { pressButton } from '../../support/renderApp';
import { renderDayView } from '../../support/renderDayView';

const getEntryHeading = () => screen.getByRole('heading', { name: 'Entry' });

describe('opening an entry', () => {
  it('opens a one-minute entry from its block', async () => {
    await renderDayView({
      entries: [buildEntry({ start: '09:00', end: '09:01' })],
    });

    await pressButton('Deep work, 09:00 – 09:01, 1m');

    expect(getEntryHeading()).toBeOnTheScreen();
  });

  it('opens a moment from its cluster', async () => {
    await renderDayView({
      entries: ['09:00', '09:05'].map(start => buildMoment({ start })),
    });

    await pressButton('2 moments from 09:00');
    await pressButton('Coffee, 09:05');

    expect(getEntryHeading()).toBeOnTheScreen();
  });

  it('opens an entry that has no lane from the overflow block', async () => {
    await renderDayView({
      entries: range(10, 30).map(minute =>
        buildEntry({ start: `09:${minute}` }),
      ),
    });

    await pressButton(/more entries from/);
    await pressButton('Deep work, 09:29 – 10:00, 31m');

    expect(getEntryHeading()).toBeOnTheScreen();
  });
});

describe('the label of an entry', () => {
  it.each([
    ['Deep work, Since 14:00, 30m, Running', { start: '14:00', end: null }],
    [
      'Deep work, 14:00 – 16:00, 30m, Planned',
      { start: '14:00', end: '16:00' },
    ],
    ['Deep work, 09:00 – 10:00, 1h, Auto-stopped', { state: 'autoStopped' }],
  ])('is "%s" for its state', async (expectedLabel, properties) => {
    await renderDayView({ entries: [buildEntry(properties)] });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('reports an empty required field', async () => {
    await renderDayView({
      fields: [buildField({ required: true })],
      entries: [buildMoment()],
    });

    expect(
      screen.getByLabelText('Coffee, 09:00, Needs details'),
    ).toBeOnTheScreen();
  });

  it('keeps 00:30 in Paris and names the zone when viewed in London', async () => {
    const moment = buildMoment({
      start: '2027-01-15T00:30+01:00',
      timeZone: 'Europe/Paris',
    });

    await renderDayView(
      { entries: [moment] },
      { now: '2027-01-15T12:00', timeZone: 'Europe/London' },
    );

    expect(
      screen.getByLabelText('Coffee, 00:30, Paris time'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Shown in the time where it was logged: Paris'),
    ).toBeOnTheScreen();
  });

  it('follows the device’s 12-hour clock', async () => {
    await renderDayView(
      { entries: [buildMoment({ start: '13:05' })] },
      { serviceStates: { locale: { uses24HourClock: false } } },
    );

    expect(screen.getByLabelText('Coffee, 1:05 PM')).toBeOnTheScreen();
  });
});

describe('the day', () => {
  it('has a total for each part', async () => {
    await renderDayView({
      entries: [buildEntry({ start: '11:00', end: '12:20' })],
    });

    expect(screen.getByLabelText('Morning, 1h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Afternoon, 20m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Evening, 0m')).toBeOnTheScreen();
  });

  it('shows focus phases and no breaks', async () => {
    await renderDayView({
      focusSessions: [
        buildFocusSession({ start: '09:00', end: '09:25' }),
        buildFocusSession({
          start: '09:25',
          end: '09:30',
          phase: 'shortBreak',
        }),
      ],
    });

    expect(screen.getByLabelText(/^Focus session/)).toHaveAccessibleName(
      'Focus session at 09:00, 25m',
    );
  });

  it('changes to the previous day', async () => {
    await renderDayView({
      entries: [buildMoment({ start: '2027-01-13T08:00' })],
    });

    await pressButton('Previous day');

    expect(screen.getByLabelText('Coffee, 08:00')).toBeOnTheScreen();
  });

  it('does not advance past today', async () => {
    await renderDayView();

    expect(screen.getByLabelText('Next day')).toBeDisabled();
  });

  it('opens the new entry form from its empty state', async () => {
    await renderDayView();

    await pressButton('Fill in this day');

    expect(screen.getByRole('radio', { name: 'Coffee' })).toBeOnTheScreen();
  });
});
