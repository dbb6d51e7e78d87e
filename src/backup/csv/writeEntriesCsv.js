import Papa from 'papaparse';
import { forEachEntryPage } from '../../database/backupRepository';
import { readCatalog } from '../../database/catalogRepository';
import { encodeUtf8 } from '../../utils/bytes';
import { createCsvColumns } from './createCsvColumns';

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
// Text that a spreadsheet would evaluate. A negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(,\d+)?$)(\s*[=+\-@]|[\t\r])/;

const applyDecimalComma = cell =>
  typeof cell === 'number' ? String(cell).replace('.', ',') : cell;

/** Spreadsheets with a decimal comma expect semicolons between cells. */
const formatRows = (rows, decimalSeparator) => {
  const hasDecimalComma = decimalSeparator === ',';
  const text = Papa.unparse(
    hasDecimalComma ? rows.map(row => row.map(applyDecimalComma)) : rows,
    {
      delimiter: hasDecimalComma ? ';' : ',',
      newline: LINE_END,
      escapeFormulae: FORMULA_PATTERN,
    },
  );
  return text + LINE_END;
};

/** Passes all entries, oldest first, as CSV to the async `writeBytes`. */
export const writeEntriesCsv = async (
  { transaction, clock, now },
  { decimalSeparator, writeBytes },
) => {
  const catalog = await readCatalog(transaction);
  const columns = createCsvColumns({ catalog, clock, now });
  const titles = columns.map(column => column.title);

  await writeBytes(
    encodeUtf8(BYTE_ORDER_MARK + formatRows([titles], decimalSeparator)),
  );
  await forEachEntryPage(transaction, entries => {
    const rows = entries.map(entry =>
      columns.map(({ getCell }) => getCell(entry)),
    );
    return writeBytes(encodeUtf8(formatRows(rows, decimalSeparator)));
  });
};
