import { screen } from '@testing-library/react-native';
import { renderYourData } from '../../support/backupScreenActions';
import { parseTime } from '../../support/builders';
import { pressButton } from '../../support/renderApp';

describe('BackupSection', () => {
  it.each([
    ['2027-01-13T23:50', 'Last one yesterday'],
    ['2027-01-02T20:00', 'Last one 12 days ago'],
  ])(
    'describes a backup from %s in calendar days',
    async (time, expectedText) => {
      await renderYourData({ settings: { lastBackupAt: parseTime(time) } });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('warns that a CSV file is not encrypted before it writes one', async () => {
    const { services } = await renderYourData();

    await pressButton('Export entries as CSV');

    expect(screen.getByText('This file isn’t encrypted')).toBeOnTheScreen();
    expect(services.fileSystem.state.files.size).toBe(0);
  });

  it('saves the CSV file after the confirmation', async () => {
    const { services } = await renderYourData();

    await pressButton('Export entries as CSV');
    await pressButton('Export CSV');

    expect(services.documentPicker.state.savedDocuments).toMatchObject([
      { name: 'hourgrove-2027-01-14.csv' },
    ]);
  });
});
