import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { createCrowdedData } from '../../dev/sampleData/createCrowdedData';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { deleteEntryRow } from '../../src/database/entryRepository';
import { replaceReflectionPhotos } from '../../src/database/photoRepository';
import { upsertReflections } from '../../src/database/reflectionRepository';
import { createFakeClock } from '../fakes/fakeClock';
import {
  createBackupContext,
  exportBackup,
  importFile,
  readPortableData,
} from '../support/backupActions';
import { BASIC_CATALOG, buildEntry, parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { attachPhotos, pickPhotos } from '../support/photoActions';
import { VERSION_1_RECORDS } from '../support/version1Records';
import { recordsArbitrary } from './recordArbitraries';

const createSourceContext = async ({ tombstones, ...records }) => {
  const testContext = await createBackupContext({ records });
  for (const { id, images } of records.entries) {
    await attachPhotos(testContext, id, images);
  }
  for (const reflection of records.reflections) {
    const { photoIds } = await pickPhotos(testContext, reflection.images);
    await testContext.runCommand(async ({ transaction }) => {
      await upsertReflections(transaction, [{ ...reflection, photoIds }]);
      await replaceReflectionPhotos(transaction, reflection.id, photoIds);
    });
  }
  for (const { id, deletedAt } of tombstones) {
    await testContext.runCommand(({ transaction }) =>
      deleteEntryRow(transaction, id, deletedAt),
    );
  }
  return testContext;
};

const transferToNewDevice = async source => {
  const { bytes } = await exportBackup(source);
  const target = await createBackupContext({
    records: { ...BASIC_CATALOG, entries: [buildEntry()] },
  });
  await importFile(target, bytes);
  return target;
};

describe('export followed by import', () => {
  it('reproduces every record and photo', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async records => {
      const source = await createSourceContext(records);

      const target = await transferToNewDevice(source);

      expect(await readPortableData(target)).toEqual(
        await readPortableData(source),
      );
    });

    await fc.assert(property, { seed: 20270114, numRuns: 25 });
  });

  it('reproduces entries that span several pages', async () => {
    const entries = Array.from({ length: 1001 }, (_, index) =>
      buildEntry({ id: `entry-${index}` }),
    );
    const source = await createBackupContext({
      records: { ...BASIC_CATALOG, entries },
    });

    const target = await transferToNewDevice(source);

    expect(await target.listEntries()).toHaveLength(1001);
  });

  it.each([
    ['sample', clock => createSampleData({ clock, dayCount: 14 })],
    ['crowded', createCrowdedData],
  ])('reproduces the groups of the %s scenario', async (_name, createData) => {
    jest.useFakeTimers({ now: parseTime('14:30') });
    const { records, settings } = createData(createFakeClock());
    const source = await createBackupContext({ records, settings });

    const target = await transferToNewDevice(source);

    expect((await readPortableData(target)).groups).toEqual(records.groups);
  });

  it('reproduces the portable settings', async () => {
    const settings = {
      appearance: 'dark',
      opensEntrySheet: false,
      focus: { focusMin: 50, goalLabel: 'Thesis' },
      chartPrefs: [{ metric: 'moments', visible: true }],
      weatherConfig: {
        mode: 'city',
        cityName: 'Lisbon',
        lat: 38.72,
        lon: -9.13,
      },
    };

    const target = await transferToNewDevice(
      await createBackupContext({ settings }),
    );

    expect(target.getState().settings).toMatchObject(settings);
  });
});

describe('format version 1', () => {
  // These files are from release 1.0.0 and must never be regenerated.
  it.each([
    ['as exported', 'version-1.zip.age'],
    ['repacked with the zip and age commands', 'version-1-repacked.zip.age'],
  ])('stays importable %s', async (_name, fileName) => {
    const testContext = await createTestContext();

    await importFile(testContext, readFileSync(`test/fixtures/${fileName}`));

    expect(await readPortableData(testContext)).toMatchObject(
      VERSION_1_RECORDS,
    );
  });
});
