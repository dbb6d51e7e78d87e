import { randomBytes } from 'node:crypto';
import { openAgeReader } from '../../src/backup/age/openAgeReader';
import { createByteSource } from '../../src/backup/byteSource';
import { createNodeCrypto } from '../fakes/nodeCrypto';
import { encryptFile } from '../support/archiveBuilders';
import { PASSPHRASE, reduceScryptCost } from '../support/backupActions';
import {
  decryptIndependently,
  encryptIndependently,
} from '../support/independentAge';

// Around the 64 KiB chunk and the 512 KiB block.
const BOUNDARY_SIZES = [1, 65535, 65536, 65537, 524288, 524289];

const createMemorySource = (bytes, maxReadSize = Infinity) =>
  createByteSource(bytes.length, async (position, byteCount) =>
    bytes.subarray(position, position + Math.min(byteCount, maxReadSize)),
  );

const decryptSource = async (crypto, source) => {
  const reader = await openAgeReader(crypto, source, PASSPHRASE);
  return reader.readRange(0, reader.byteCount);
};

const createLowCostCrypto = () => {
  const crypto = createNodeCrypto();
  reduceScryptCost({ crypto });
  return crypto;
};

describe('age encryption', () => {
  it('writes a file that an independent implementation decrypts', async () => {
    const plaintext = randomBytes(9 * 65536);

    const file = await encryptFile(createNodeCrypto(), plaintext);

    expect(plaintext.equals(await decryptIndependently(file, PASSPHRASE))).toBe(
      true,
    );
  });

  it.each(BOUNDARY_SIZES)(
    'decrypts %i bytes that an independent implementation encrypted',
    async byteCount => {
      const plaintext = randomBytes(byteCount);
      const file = await encryptIndependently(plaintext, PASSPHRASE);

      const result = await decryptSource(
        createNodeCrypto(),
        createMemorySource(file),
      );

      expect(plaintext.equals(result)).toBe(true);
    },
  );

  it.each(BOUNDARY_SIZES)('round-trips %i bytes', async byteCount => {
    const crypto = createLowCostCrypto();
    const plaintext = randomBytes(byteCount);

    const result = await decryptSource(
      crypto,
      createMemorySource(await encryptFile(crypto, plaintext)),
    );

    expect(plaintext.equals(result)).toBe(true);
  });

  it('completes short reads', async () => {
    const crypto = createLowCostCrypto();
    const plaintext = randomBytes(70000);
    const file = await encryptFile(crypto, plaintext);

    const result = await decryptSource(crypto, createMemorySource(file, 100));

    expect(plaintext.equals(result)).toBe(true);
  });

  it('writes a work factor of 17', async () => {
    const file = await encryptFile(createLowCostCrypto(), randomBytes(1));

    expect(file.toString('latin1').split('\n')[1]).toMatch(
      /^-> scrypt \S+ 17$/,
    );
  });

  it('rejects a work factor over 18 without deriving a key', async () => {
    const crypto = createLowCostCrypto();
    const file = await encryptFile(crypto, randomBytes(1));
    file.write(' 30\n', file.indexOf(' 17\n'));
    jest.spyOn(crypto, 'deriveScryptKey');

    await expect(
      decryptSource(crypto, createMemorySource(file)),
    ).rejects.toThrow('at most 18, received 30');
    expect(crypto.deriveScryptKey).not.toHaveBeenCalled();
  });

  it('detects truncation at a chunk boundary', async () => {
    const crypto = createLowCostCrypto();
    const file = await encryptFile(crypto, randomBytes(2 * 65536));

    const source = createMemorySource(file.subarray(0, -(65536 + 16)));

    await expect(decryptSource(crypto, source)).rejects.toMatchObject({
      code: 'BACKUP_DAMAGED',
    });
  });
});
