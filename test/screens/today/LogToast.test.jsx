import { screen } from '@testing-library/react-native';
import { buildField } from '../../support/builders';
import { buildRecords } from '../../support/buildRecords';
import { pressButton, renderApp } from '../../support/renderApp';

const logWithoutSheet = async records => {
  const testContext = await renderApp({
    records: buildRecords(records),
    settings: { opensEntrySheet: false },
  });
  await pressButton('Log Coffee');
  return testContext;
};

describe('a log with opensEntrySheet off', () => {
  it('shows a toast instead of the sheet', async () => {
    await logWithoutSheet();

    expect(screen.getByRole('alert')).toHaveTextContent('Coffee logged');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('deletes the entry on Undo', async () => {
    const testContext = await logWithoutSheet();

    await pressButton('Undo');

    expect(await testContext.listEntries()).toEqual([]);
  });

  it('opens the entry on Details', async () => {
    await logWithoutSheet();

    await pressButton('Details');

    expect(screen.getByLabelText('Activity: Coffee')).toBeOnTheScreen();
  });

  it('opens the sheet when a required field is empty', async () => {
    await logWithoutSheet({ fields: [buildField({ required: true })] });

    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  });
});
