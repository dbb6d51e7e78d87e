import { buildBackupFile } from '../support/archiveBuilders';
import {
  importFile,
  readPortableData,
  reduceScryptCost,
} from '../support/backupActions';
import {
  BASIC_CATALOG,
  buildEntry,
  buildReflection,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { listPhotoPaths } from '../support/fileSystemActions';
import { PROGRESSIVE_JPEG } from '../support/jpegFixtures';
import { attachPhotos } from '../support/photoActions';

// Longer than one block, so that the file is also read inside the transaction.
const NEW_RECORDS = {
  reflections: [buildReflection({ text: 'x'.repeat(600000) })],
};

/** Calls `beforeStep` before each file operation, statement, commit and setting. */
const interceptSteps = ({ fileSystem, storage }, beforeStep) => {
  const interceptMethod =
    method =>
    (...parameters) => {
      beforeStep();
      return method(...parameters);
    };

  const interceptDatabase = database => ({
    ...database,
    runTransaction: callback =>
      database.runTransaction(async ({ execute }) => {
        const result = await callback({ execute: interceptMethod(execute) });
        beforeStep();
        return result;
      }),
  });

  const { openStorage } = storage;
  fileSystem.state.beforeOperation = beforeStep;
  storage.openStorage = async () => {
    const { database, keyValueStorage, ...photoStorage } = await openStorage();
    return {
      ...photoStorage,
      database: interceptDatabase(database),
      keyValueStorage: {
        ...keyValueStorage,
        setItem: interceptMethod(keyValueStorage.setItem),
      },
    };
  };
};

/** Imports a file with a failure wherever `isFailingStep(index)`, then relaunches. */
const runFailingImport = async isFailingStep => {
  let isImporting = false;
  let stepCount = 0;
  let hasInjectedFailure = false;

  const testContext = await createTestContext({
    records: { ...BASIC_CATALOG, entries: [buildEntry({ id: 'old' })] },
    configureServices: services => {
      reduceScryptCost(services);
      interceptSteps(services, () => {
        if (isImporting && isFailingStep(stepCount++)) {
          hasInjectedFailure = true;
          throw new Error('Injected failure');
        }
      });
    },
  });
  await attachPhotos(testContext, 'old', [PROGRESSIVE_JPEG]);
  const oldData = await readPortableData(testContext);
  const file = await buildBackupFile(testContext, { records: NEW_RECORDS });

  isImporting = true;
  const [{ status }] = await Promise.allSettled([
    importFile(testContext, file),
  ]);
  isImporting = false;
  await testContext.relaunchApp('15:00');

  const data = await readPortableData(testContext);
  const fileCount = listPhotoPaths(testContext).length;
  return { hasInjectedFailure, status, oldData, data, fileCount };
};

describe('an interrupted import', () => {
  it.each([
    [
      'one I/O step fails',
      (stepIndex, failureIndex) => stepIndex === failureIndex,
    ],
    [
      'all I/O stops at any step',
      (stepIndex, failureIndex) => stepIndex >= failureIndex,
    ],
  ])('leaves all old or all new data when %s', async (_name, isFailingStep) => {
    console.warn.mockImplementation(() => {});
    const { data: newData } = await runFailingImport(() => false);
    const statuses = new Set();

    for (let failureIndex = 0; ; failureIndex += 1) {
      const result = await runFailingImport(stepIndex =>
        isFailingStep(stepIndex, failureIndex),
      );
      if (!result.hasInjectedFailure) {
        break;
      }
      statuses.add(result.status);
      expect(result.data).toEqual(
        result.status === 'fulfilled' ? newData : result.oldData,
      );
      expect(result.fileCount).toBe(1);
    }

    expect([...statuses]).toEqual(['rejected', 'fulfilled']);
  });
});
