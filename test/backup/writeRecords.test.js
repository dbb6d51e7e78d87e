import { writeRecords } from '../../src/backup/writeRecords';
import { BASIC_CATALOG, buildEntry, parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

describe('writeRecords', () => {
  it('ends a timer at a deadline that no command has applied yet', async () => {
    const { readDatabase, setTime } = await createTestContext({
      now: '09:10',
      records: {
        ...BASIC_CATALOG,
        entries: [buildEntry({ end: null, autoStopMinutes: 30 })],
      },
    });
    const members = new Map();
    const archive = {
      addMember: async (name, bytes) => members.set(name, bytes),
    };
    setTime('10:00');

    await readDatabase(context => writeRecords(context, archive));

    const page = Buffer.from(members.get('records/entries/00001.json'));
    expect(JSON.parse(page)).toMatchObject([
      { state: 'autoStopped', endAt: parseTime('09:30') },
    ]);
  });
});
