import { screen } from '@testing-library/react-native';
import { BASIC_CATALOG, buildEntry, buildInterval } from '../support/builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';

describe('a day on Today, History and Day view', () => {
  it('has one total with an overnight entry, a pause, an overlap and a running timer', async () => {
    const entries = [
      buildEntry({ start: '2027-01-13T22:00', end: '02:00' }),
      buildEntry({
        start: '08:00',
        end: '09:00',
        pauses: [buildInterval('08:45', '08:55')],
      }),
      buildEntry({ activityId: 'meeting', start: '08:15', end: '08:45' }),
      buildEntry({ start: '14:00', end: null }),
    ];

    await renderApp({ now: '14:30', records: { ...BASIC_CATALOG, entries } });
    expect(screen.getByText('3h 20m')).toBeOnTheScreen();

    await openTab('History');
    expect(
      screen.getByLabelText('Thursday 14 January, 3h 20m logged'),
    ).toBeOnTheScreen();

    await pressButton('Today, 3h 20m logged');
    expect(screen.getByText('3h 20m logged')).toBeOnTheScreen();
  });
});
