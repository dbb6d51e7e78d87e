import {
  deleteReflection,
  saveReflection,
} from '../../src/commands/reflectionCommands';
import { PHOTO_TABLE } from '../../src/database/photoRepository';
import { REFLECTION_TABLE } from '../../src/database/reflectionRepository';
import { buildReflection, parseTime, TODAY } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { insertPhotoRows } from '../support/photoActions';

const NEW_INPUT = { date: TODAY, text: 'Slept well.', photoIds: [] };
const EDIT_INPUT = { ...NEW_INPUT, reflectionId: 'reflection' };

const createContextWithReflection = () =>
  createTestContext({ records: { reflections: [buildReflection()] } });

describe('saveReflection', () => {
  it('adds another reflection to the same day', async () => {
    const { runCommand, listRecords } = await createContextWithReflection();

    await runCommand(saveReflection, NEW_INPUT);

    expect(await listRecords(REFLECTION_TABLE)).toMatchObject([
      { date: TODAY, text: 'A calm day.' },
      { date: TODAY, text: 'Slept well.' },
    ]);
  });

  it('keeps createdAt when it updates the text', async () => {
    const { runCommand, listRecords } = await createContextWithReflection();

    await runCommand(saveReflection, EDIT_INPUT);

    expect(await listRecords(REFLECTION_TABLE)).toMatchObject([
      { text: 'Slept well.', createdAt: parseTime('12:00') },
    ]);
  });

  it('accepts 5,000 astral code points', async () => {
    const { runCommand, listRecords } = await createTestContext();
    const text = '🌲'.repeat(5000);

    await runCommand(saveReflection, { ...NEW_INPUT, text });

    expect(await listRecords(REFLECTION_TABLE)).toMatchObject([{ text }]);
  });

  it.each([
    ['REFLECTION_TOO_LONG', { text: 'a'.repeat(5001) }],
    ['REFLECTION_EMPTY', { text: ' \n ' }],
    ['REFLECTION_NOT_FOUND', { reflectionId: 'deleted' }],
  ])('rejects invalid input with %s', async (code, changes) => {
    const { runCommand } = await createTestContext();

    await expect(
      runCommand(saveReflection, { ...NEW_INPUT, ...changes }),
    ).rejects.toMatchObject({ code });
  });
});

describe('the photos of a reflection', () => {
  const createContextWithPhoto = async () => {
    const testContext = await createContextWithReflection();
    await insertPhotoRows(testContext, [{ id: 'photo' }]);
    await testContext.runCommand(saveReflection, {
      ...EDIT_INPUT,
      text: '',
      photoIds: ['photo'],
    });
    return testContext;
  };

  it('are saved without text', async () => {
    const { listRecords } = await createContextWithPhoto();

    expect(await listRecords(PHOTO_TABLE)).toMatchObject([
      { reflectionId: 'reflection' },
    ]);
  });

  it('are deleted when an edit removes them', async () => {
    const { runCommand, listRecords } = await createContextWithPhoto();

    await runCommand(saveReflection, EDIT_INPUT);

    expect(await listRecords(PHOTO_TABLE)).toEqual([]);
  });

  it('are deleted with the reflection', async () => {
    const { runCommand, listRecords } = await createContextWithPhoto();

    await runCommand(deleteReflection, { reflectionId: 'reflection' });

    expect(await listRecords(PHOTO_TABLE)).toEqual([]);
  });
});
