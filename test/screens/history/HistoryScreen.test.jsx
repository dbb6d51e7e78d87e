import { screen, within } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { MINUTE_MS } from '../../../src/domain/durations';
import { BASIC_CATALOG, buildEntry, buildMoment } from '../../support/builders';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const buildHourEntry = date =>
  buildEntry({ start: `${date}T09:00`, end: `${date}T10:00` });

const renderHistory = async (entries, options) => {
  const testContext = await renderApp({
    records: { ...BASIC_CATALOG, entries },
    ...options,
  });
  await openTab('History');
  return testContext;
};

const openMonth = async name => {
  await pressButton('January 2027, choose a month');
  await pressControl('radio', name);
};

describe('the past seven days', () => {
  it('totals today and the six days before it', async () => {
    await renderHistory(
      ['2027-01-07', '2027-01-08', '2027-01-14'].map(buildHourEntry),
    );

    expect(screen.getByText('2h')).toBeOnTheScreen();
  });

  it('opens Day view from a bar', async () => {
    await renderHistory([buildHourEntry('2027-01-12')]);

    await pressButton('Tue, 1h logged');

    expect(
      screen.getByRole('heading', { name: 'Tue 12 January' }),
    ).toBeOnTheScreen();
  });

  it('advances at midnight while the app is open', async () => {
    const { advanceTime } = await renderHistory([buildEntry()], {
      now: '23:59',
    });

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Thu, 1h logged')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, nothing logged')).toBeOnTheScreen();
  });
});

describe('the month calendar', () => {
  it('opens Day view from a day of the previous month', async () => {
    await renderHistory([buildMoment({ start: '2026-12-31T23:00' })]);

    await pressButton('Previous month');
    await pressButton('Thursday 31 December 2026, 1 moment');

    expect(screen.getByLabelText('Coffee, 23:00')).toBeOnTheScreen();
  });

  it('ends 24 months before today', async () => {
    await renderHistory(['2025-01-13', '2025-01-14'].map(buildHourEntry));

    await openMonth('January 2025');

    expect(
      screen.getByLabelText(/14 January 2025, 1h logged/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText(/13 January 2025/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Previous month')).toBeDisabled();
  });

  it('ends at today’s date in the device’s zone', async () => {
    await renderHistory([], { now: '14:30', timeZone: 'Pacific/Auckland' });

    expect(screen.getByLabelText(/^Friday 15 January/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/16 January/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it.each([
    [0, 'SMTWTFS'],
    [1, 'MTWTFSS'],
  ])(
    'orders weekdays for firstDayOfWeek %i as %s',
    async (firstDayOfWeek, expectedInitials) => {
      await renderHistory([], {
        serviceStates: { locale: { firstDayOfWeek } },
      });

      const initials = screen.getAllByText(/^[MTWFS]$/, {
        includeHiddenElements: true,
      });

      expect(initials.map(text => text.props.children).join('')).toBe(
        expectedInitials,
      );
    },
  );
});

describe('the rings', () => {
  it.each([
    { firstDayOfWeek: 1, columnIndex: 6, centerY: 72 },
    { firstDayOfWeek: 0, columnIndex: 0, centerY: 120 },
  ])(
    'mark Sunday 10 January in column $columnIndex when firstDayOfWeek is $firstDayOfWeek',
    async ({ firstDayOfWeek, columnIndex, centerY }) => {
      await renderHistory([], {
        now: '2027-01-10T12:00',
        serviceStates: { locale: { firstDayOfWeek } },
      });

      const columns = screen.getAllByTestId('ring-column', {
        includeHiddenElements: true,
      });

      expect(
        within(columns[columnIndex]).UNSAFE_getByType(Circle).props.cy,
      ).toBe(centerY);
    },
  );
});
