import { screen } from '@testing-library/react-native';
import { buildMoment, parseTime } from '../../support/builders';
import { listGroups } from '../../support/groupFixtures';
import { navigateFromToday } from '../../support/navigateFromToday';
import { openGroupEditor } from '../../support/openGroupEditor';
import { pressButton, pressControl, typeText } from '../../support/renderApp';

const saveAndListFields = async (testContext, sheetButtonName) => {
  await pressButton(sheetButtonName);
  await pressButton('Save');
  const [{ fields }] = await listGroups(testContext);
  return fields;
};

const openNewField = async name => {
  const testContext = await openGroupEditor({ fields: [], quickActions: [] });
  await pressButton('Add a field');
  await typeText('Field name', name);
  return testContext;
};

describe('FieldSheet', () => {
  it('saves a required number field with its unit and range', async () => {
    const testContext = await openNewField('Temperature');

    await typeText('Unit', '°C');
    await typeText('Minimum', '-2,5');
    await typeText('Maximum', ' 40 ');
    await pressControl('switch', 'Required');

    expect(await saveAndListFields(testContext, 'Add')).toMatchObject([
      {
        kind: 'number',
        label: 'Temperature',
        unit: '°C',
        min: -2.5,
        max: 40,
        required: true,
      },
    ]);
  });

  it.each([
    ['Text', 'text'],
    ['Photo', 'photo'],
  ])('ignores the number inputs of a %s field', async (title, kind) => {
    const testContext = await openNewField('Receipt');
    await typeText('Minimum', 'abc');

    await pressControl('radio', title);

    expect(await saveAndListFields(testContext, 'Add')).toMatchObject([
      { kind, min: null, options: [] },
    ]);
  });

  it('numbers the options of a new choice field from 1', async () => {
    const testContext = await openNewField('Mood');

    await pressControl('radio', 'Choice');
    await typeText('Option 1', 'Low');
    await typeText('Option 2', 'High');

    const [{ options }] = await saveAndListFields(testContext, 'Add');
    expect(options).toMatchObject([
      { id: 1, label: 'Low' },
      { id: 2, label: 'High' },
    ]);
  });

  it.each([
    ['Amount', 'Minimum', '2001', /less than the minimum/],
    ['Amount', 'Maximum', '1,200', /two ways/],
    ['Where', 'Option 2', 'home', /already used/],
    ['Where', 'Option 1', '', /Enter a name/],
  ])(
    'shows an error in %s for %s %j',
    async (fieldName, label, text, message) => {
      await openGroupEditor();
      await pressButton(fieldName);

      await typeText(label, text);

      expect(screen.getByRole('alert')).toHaveTextContent(message);
    },
  );

  it('offers no other kind for a saved field', async () => {
    await openGroupEditor();

    await pressButton('Amount');

    expect(
      screen.getByText('A field’s type can’t be changed.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Text' })).not.toBeOnTheScreen();
  });

  it('does not reuse the id of a removed option', async () => {
    const testContext = await openGroupEditor({ quickActions: [] });
    await pressButton('Where');

    await pressButton('Remove Option 2');
    await pressButton('Add an option');
    await typeText('Option 2', 'Office');

    const [, { options }] = await saveAndListFields(testContext, 'Done');
    expect(options).toEqual([
      { id: 1, label: 'Home', archivedAt: null },
      { id: 3, label: 'Office', archivedAt: null },
      { id: 2, label: 'Café', archivedAt: parseTime('14:30') },
    ]);
  });

  it('restores a removed option under its id', async () => {
    const testContext = await openGroupEditor();
    await pressButton('Where');
    await pressButton('Remove Option 2');
    await pressButton('Done');
    await pressButton('Where');

    await pressButton('Restore Café');

    const [, { options }] = await saveAndListFields(testContext, 'Done');
    expect(options[1]).toEqual({ id: 2, label: 'Café', archivedAt: null });
  });

  it('keeps the ids of reordered options', async () => {
    const testContext = await openGroupEditor();
    await pressButton('Where');

    await pressButton('Reorder Options');
    await pressButton('Move Option 2 up');

    const [, { options }] = await saveAndListFields(testContext, 'Done');
    expect(options).toMatchObject([
      { id: 2, label: 'Café' },
      { id: 1, label: 'Home' },
    ]);
  });

  it('shows a renamed option in an old entry', async () => {
    await openGroupEditor({ entries: [buildMoment({ values: { where: 2 } })] });
    await pressButton('Where');
    await typeText('Option 2', 'Coffee shop');
    await pressButton('Done');
    await pressButton('Save');

    await navigateFromToday('EntryDetail', { entryId: 'coffee-09:00' });

    expect(screen.getByRole('radio', { name: 'Coffee shop' })).toBeChecked();
  });
});
