import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { PHOTO_DIRECTORY } from '../fakes/fakeStorage';
import storedSettings from '../fixtures/storage-1/settings.json';
import { readPortableData } from '../support/backupActions';
import { createTestContext } from '../support/createTestContext';
import { VERSION_1_RECORDS } from '../support/version1Records';

// These files are from release 1.0.0 and must never be regenerated.
const FIXTURE_DIRECTORY = 'test/fixtures/storage-1';
const PHOTO_FILE_NAME = '0cf40490-d14f-415c-ba2a-72bff5abbda5';

const installFixture = async ({ fileSystem, storage }) => {
  const { Database } = await initSqlJs();
  storage.state.connection = new Database();
  storage.state.connection.exec(
    readFileSync(`${FIXTURE_DIRECTORY}/database.sql`, 'utf8'),
  );
  storage.state.items.set('settings', JSON.stringify(storedSettings));
  await fileSystem.writeFile(
    `${PHOTO_DIRECTORY}/${PHOTO_FILE_NAME}`,
    readFileSync(`${FIXTURE_DIRECTORY}/${PHOTO_FILE_NAME}`),
  );
};

const readSchema = ({ readDatabase }) =>
  readDatabase(({ transaction }) =>
    transaction.execute('SELECT name, sql FROM sqlite_schema ORDER BY name'),
  );

describe('the storage of release 1.0.0', () => {
  it('opens with every record and photo', async () => {
    const testContext = await createTestContext({
      configureServices: installFixture,
    });

    expect(await readPortableData(testContext)).toMatchObject(
      VERSION_1_RECORDS,
    );
  });

  it('opens with its settings', async () => {
    const { getState } = await createTestContext({
      configureServices: installFixture,
    });

    expect(getState().settings).toMatchObject(storedSettings);
  });

  it('migrates to the schema of a new installation', async () => {
    const upgradedContext = await createTestContext({
      configureServices: installFixture,
    });
    const newContext = await createTestContext();

    expect(await readSchema(upgradedContext)).toEqual(
      await readSchema(newContext),
    );
  });
});
