import { screen } from '@testing-library/react-native';
import { buildField, buildGroup } from '../../support/builders';
import { listGroups } from '../../support/groupFixtures';
import { openGroupEditor } from '../../support/openGroupEditor';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';

describe('GroupEditorScreen', () => {
  it('saves the name, colour and icon of a new group', async () => {
    const testContext = await renderApp();
    await pressButton('New group');

    await typeText('Group name', 'Dog');
    await pressControl('radio', 'Brown');
    await pressButton('Change icon');
    await pressControl('radio', 'Paw');
    await pressButton('Save');

    expect(await listGroups(testContext)).toMatchObject([
      { name: 'Dog', color: '#8F5F3C', icon: 'paw' },
    ]);
  });

  it.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(43), 'Use at most 40 characters. This is 3 over.'],
  ])('refuses the name %j without truncating it', async (name, message) => {
    await openGroupEditor();

    await typeText('Group name', name);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Group name')).toHaveProp('value', name);
  });

  it('keeps the input and shows an error when the write fails', async () => {
    const testContext = await openGroupEditor();
    await typeText('Group name', 'Routine');
    testContext.services.storage.state.writeError = new Error('disk full');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Routine');
    expect(await listGroups(testContext)).toMatchObject([{ name: 'Daily' }]);
  });

  it('states the reason when an imported field is invalid', async () => {
    await openGroupEditor({
      fields: [buildField({ unit: 'x'.repeat(17) })],
      quickActions: [],
    });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /at most 16 characters/,
    );
  });

  it('asks before discarding a removed activity', async () => {
    await openGroupEditor();
    await pressButton('Meeting');
    await pressButton('Remove');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it.each(['Meeting', 'Amount', 'Where', 'Flat white'])(
    'closes without asking after %s is confirmed unchanged',
    async itemName => {
      await openGroupEditor();
      await pressButton(itemName);
      await pressButton('Done');

      await pressButton('Back');

      expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    },
  );
});

describe('activities', () => {
  it('saves a timed activity with its limit', async () => {
    const testContext = await openGroupEditor();

    await pressButton('Add an activity');
    await typeText('Activity name', 'Nap');
    await pressControl('radio', 'Timer');
    await typeText('Time limit', ' 30 ');
    await pressButton('Add');
    await pressButton('Save');

    const [{ activities }] = await listGroups(testContext);
    expect(activities[3]).toMatchObject({
      name: 'Nap',
      mode: 'timed',
      autoStopMinutes: 30,
    });
  });

  it.each([
    ['Time limit', '1441', /from 1 to 1440/],
    ['Time limit', '2h', /Enter a number/],
    ['Activity name', 'coffee ', /already used/],
  ])('refuses %s %j', async (label, text, message) => {
    await openGroupEditor();
    await pressButton('Meeting');

    await typeText(label, text);
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('saves a changed order', async () => {
    const testContext = await openGroupEditor();

    await pressButton('Reorder Activities');
    await pressButton('Move Meeting up');
    await pressButton('Save');

    const [{ activities }] = await listGroups(testContext);
    expect(activities.map(({ id }) => id)).toEqual([
      'deep-work',
      'meeting',
      'coffee',
    ]);
  });
});

describe('starter groups', () => {
  it('omits a starter group that is already used', async () => {
    await renderApp({ records: { groups: [buildGroup({ name: 'work' })] } });

    await pressButton('New group');

    expect(screen.getByRole('button', { name: 'Add Rest' })).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Add Work' }),
    ).not.toBeOnTheScreen();
  });

  it('fills the form and stores nothing before Save', async () => {
    const testContext = await renderApp();
    await pressButton('New group');

    await pressButton('Add Rest');

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Rest');
    expect(screen.getByRole('button', { name: 'Sleep' })).toBeOnTheScreen();
    expect(await listGroups(testContext)).toEqual([]);
  });
});
