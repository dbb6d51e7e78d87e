import { createDamageError } from './backupAssertions';
import { getPageName } from './format/archiveLayout';

export const readJsonMember = async (crypto, archive, name) => {
  const { bytes } = await archive.readMember(name);
  try {
    return JSON.parse(crypto.decodeUtf8(bytes));
  } catch {
    // The parser's message is omitted, because it quotes the user's records.
    throw createDamageError(`${name} is not valid JSON`);
  }
};

/** Calls the async `visitPage(records, memberName)` for each page, in order. */
export const forEachRecordPage = async (
  { crypto, archive, collectionName },
  visitPage,
) => {
  for (let pageNumber = 1; ; pageNumber += 1) {
    const name = getPageName(collectionName, pageNumber);
    if (!archive.hasMember(name)) {
      return;
    }
    await visitPage(await readJsonMember(crypto, archive, name), name);
  }
};
