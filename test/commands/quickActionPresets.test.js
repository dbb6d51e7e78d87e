import { createBackupContext, exportBackup } from '../support/backupActions';
import { buildField } from '../support/builders';
import { FULL_CATALOG, saveGroupChanges } from '../support/groupFixtures';

const [FLAT_WHITE] = FULL_CATALOG.quickActions;

describe('the presets that saveGroup stores', () => {
  let testContext;

  const savePresets = async (presetValues, fields) => {
    const { quickActions } = await saveGroupChanges(testContext, {
      fields,
      quickActions: [{ ...FLAT_WHITE, presetValues }],
    });
    return quickActions[0].presetValues;
  };

  beforeEach(async () => {
    testContext = await createBackupContext({ records: FULL_CATALOG });
  });

  it('include those of archived fields', async () => {
    expect(await savePresets({ amount: 240, where: 2 }, [])).toEqual({
      amount: 240,
      where: 2,
    });
  });

  it('omit a field that was never saved', async () => {
    expect(
      await savePresets({ amount: 1, unsaved: 2 }, FULL_CATALOG.fields),
    ).toEqual({ amount: 1 });
  });

  it('can be exported after a field is removed with an unsaved option', async () => {
    await savePresets({ where: 3 }, []);

    const { manifest } = await exportBackup(testContext);

    expect(manifest.recordCounts.quickActions).toBe(1);
  });

  it.each(['text', 'photo'])(
    'cannot have a number for a %s field',
    async kind => {
      await expect(
        savePresets({ new: 5 }, [buildField({ id: 'new', kind })]),
      ).rejects.toMatchObject({ code: 'GROUP_INVALID' });
    },
  );
});
