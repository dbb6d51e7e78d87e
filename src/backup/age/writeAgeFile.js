import { concatBytes } from '../../utils/bytes';
import { assertBackupSize } from '../backupAssertions';
import { runWithWriteBehind, waitForAll } from '../concurrency';
import { createHeader, MAX_HEADER_SIZE } from './ageHeader';
import { derivePayloadKey, PAYLOAD_NONCE_SIZE } from './agePayload';
import { createPayloadWriter } from './createPayloadWriter';

const FILE_KEY_SIZE = 16;

/**
 * Encrypts what the async `writePlaintext(writeBytes)` writes into a new file at
 * `path`, and resolves to its result. Only the header depends on the passphrase,
 * so the payload is written while scrypt runs, after space for the header.
 */
export const writeAgeFile = async (
  { crypto, fileSystem },
  { path, passphrase },
  writePlaintext,
) => {
  const fileKey = crypto.randomBytes(FILE_KEY_SIZE);
  const payloadNonce = crypto.randomBytes(PAYLOAD_NONCE_SIZE);
  const payloadKey = derivePayloadKey(crypto, fileKey, payloadNonce);
  let fileSize = 0;

  const appendBlock = async block => {
    fileSize += block.length;
    assertBackupSize(fileSize, 'EXPORT_TOO_LARGE');
    await fileSystem.appendFile(path, block);
  };

  const writePayload = async enqueueBlock => {
    await enqueueBlock(
      concatBytes([new Uint8Array(MAX_HEADER_SIZE), payloadNonce]),
    );
    const writer = createPayloadWriter(crypto, payloadKey, enqueueBlock);
    const result = await writePlaintext(writer.writeBytes);
    await writer.finishStream();
    return result;
  };

  const [header, result] = await waitForAll([
    createHeader(crypto, fileKey, passphrase),
    runWithWriteBehind(appendBlock, writePayload),
  ]);
  await fileSystem.writeFileRange(path, 0, header);
  return result;
};
