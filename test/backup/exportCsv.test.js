import Papa from 'papaparse';
import { exportCsv } from '../../src/store/exportCsv';
import {
  BASIC_CATALOG,
  buildEntry,
  buildField,
  buildGroup,
  buildInterval,
  buildMoment,
} from '../support/builders';
import { createTestContext } from '../support/createTestContext';
import { listTemporaryPaths } from '../support/fileSystemActions';

const createContext = records =>
  createTestContext({ records: { ...BASIC_CATALOG, ...records } });

const runExport = (testContext, { signal } = new AbortController()) =>
  testContext.dispatchAction(exportCsv(signal));

const exportText = async testContext => {
  await runExport(testContext);
  const [{ bytes }] = testContext.services.documentPicker.state.savedDocuments;
  return Buffer.from(bytes).toString('utf8');
};

const exportRows = async records =>
  Papa.parse(await exportText(await createContext(records)), {
    header: true,
    skipEmptyLines: true,
  }).data;

describe('exportCsv', () => {
  it('writes UTF-8 with a byte order mark, a header and CRLF line ends', async () => {
    const testContext = await createContext({
      entries: [buildMoment({ note: 'Café' })],
    });

    expect(await exportText(testContext)).toBe(
      '\uFEFFStart,End,Time zone,Group,Activity,Type,Active minutes,Note,Photos\r\n' +
        '2027-01-14T09:00:00+00:00,2027-01-14T09:00:00+00:00,UTC,Daily,Coffee,moment,0,Café,0\r\n',
    );
  });

  it.each([
    ['Asia/Kathmandu', '2027-01-14T14:45:00+05:45'],
    ['America/St_Johns', '2027-01-14T05:30:00-03:30'],
  ])('writes a time in %s with its offset', async (timeZone, expectedStart) => {
    const [row] = await exportRows({ entries: [buildEntry({ timeZone })] });

    expect(row.Start).toBe(expectedStart);
  });

  it('gives each bound its own offset across a clock change', async () => {
    const entry = buildEntry({
      start: '2026-03-28T22:00',
      end: '2026-03-29T05:00',
      timeZone: 'Europe/Berlin',
    });

    expect(await exportRows({ entries: [entry] })).toMatchObject([
      {
        Start: '2026-03-28T23:00:00+01:00',
        End: '2026-03-29T07:00:00+02:00',
        'Active minutes': '420',
      },
    ]);
  });

  it('excludes pauses from the active minutes', async () => {
    const [row] = await exportRows({
      entries: [buildEntry({ pauses: [buildInterval('09:10', '09:25:30')] })],
    });

    expect(row['Active minutes']).toBe('44.5');
  });

  it('counts a running timer up to now, without an end', async () => {
    const rows = await exportRows({
      entries: [buildEntry({ start: '14:00', end: null })],
    });

    expect(rows).toMatchObject([{ End: '', 'Active minutes': '30' }]);
  });

  it('writes each field in its own column', async () => {
    const rows = await exportRows({
      fields: [
        buildField({ unit: 'ml' }),
        buildField({
          id: 'where',
          kind: 'choice',
          label: 'Where',
          options: [{ id: 1, label: 'Home', archivedAt: null }],
        }),
        buildField({ id: 'cup', kind: 'photo', label: 'Cup' }),
        buildField({ id: 'beans', kind: 'text', label: 'Beans' }),
      ],
      entries: [
        buildMoment({
          values: { amount: -2.5, where: 1, cup: ['first', 'second'] },
        }),
      ],
    });

    expect(rows).toMatchObject([
      {
        'Daily: Amount (ml)': '-2.5',
        'Daily: Where': 'Home',
        'Daily: Cup': '2',
        'Daily: Beans': '',
      },
    ]);
  });

  it('preserves commas, quotes and line breaks in a note', async () => {
    const note = 'One, "two"\nthree';

    expect(await exportRows({ entries: [buildEntry({ note })] })).toMatchObject(
      [{ Note: note }],
    );
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nsecond line'])(
    'keeps the note %j as text',
    async note => {
      const [row] = await exportRows({ entries: [buildEntry({ note })] });

      expect(row.Note).toBe(`'${note}`);
    },
  );

  it('keeps a column title that starts with = as text', async () => {
    const testContext = await createContext({
      groups: [buildGroup({ name: '=A1' })],
      fields: [buildField()],
    });

    expect(await exportText(testContext)).toContain(`"'=A1: Amount"`);
  });

  it('uses semicolons and decimal commas where the locale has a decimal comma', async () => {
    const testContext = await createContext({
      fields: [buildField()],
      entries: [buildEntry({ end: '09:01:30', values: { amount: -2.7 } })],
    });
    testContext.services.locale.state.decimalSeparator = ',';

    expect(await exportText(testContext)).toContain(';timed;1,5;;0;-2,7\r\n');
  });

  it('writes each entry once, oldest first, across pages with equal start times', async () => {
    const entries = Array.from({ length: 1001 }, (_, index) =>
      buildMoment({ id: `entry-${index}`, note: `Note ${index}` }),
    );

    const rows = await exportRows({
      entries: [...entries, buildMoment({ start: '08:00', note: 'Oldest' })],
    });

    expect(rows[0].Note).toBe('Oldest');
    expect(rows).toHaveLength(1002);
    expect(new Set(rows.map(row => row.Note)).size).toBe(1002);
  });

  it.each([
    ['saved', {}],
    ['cancelled', { isSaveCancelled: true }],
    ['failed', { saveError: new Error('Drive removed') }],
  ])(
    'deletes the temporary file of a %s export',
    async (_name, pickerState) => {
      const testContext = await createContext();
      Object.assign(testContext.services.documentPicker.state, pickerState);

      await Promise.allSettled([runExport(testContext)]);

      expect(listTemporaryPaths(testContext)).toEqual([]);
    },
  );

  it('shows no save dialog after it is aborted', async () => {
    const testContext = await createContext();
    const abortController = new AbortController();
    abortController.abort();

    await runExport(testContext, abortController);

    expect(testContext.services.documentPicker.state.savedDocuments).toEqual(
      [],
    );
  });
});
