import { createFileSystem } from '../../src/services/fileSystem';
import {
  appendFile,
  exists,
  read,
  unlink,
  write,
} from './nativeFileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./nativeFileSystemMock'),
);
jest.mock('react-native-quick-base64', () => require('./nativeBase64Mock'));

const fileSystem = createFileSystem();

describe('fileSystem', () => {
  it('passes the length of a range before its position', async () => {
    read.mockResolvedValue('AP8=');

    const bytes = await fileSystem.readFileRange('/file', 100, 2);

    expect(read).toHaveBeenCalledWith('/file', 2, 100, 'base64');
    expect([...bytes]).toEqual([0, 255]);
  });

  it('appends bytes as base64', async () => {
    await fileSystem.appendFile('/file', Uint8Array.of(0, 255));

    expect(appendFile).toHaveBeenCalledWith('/file', 'AP8=', 'base64');
  });

  it('overwrites a range as base64', async () => {
    await fileSystem.writeFileRange('/file', 0, Uint8Array.of(0, 255));

    expect(write).toHaveBeenCalledWith('/file', 'AP8=', 0, 'base64');
  });

  it('ignores the deletion of a missing path', async () => {
    exists.mockResolvedValueOnce(false);

    await fileSystem.deletePath('/missing');

    expect(unlink).not.toHaveBeenCalled();
  });

  it('lists a missing directory as empty', async () => {
    exists.mockResolvedValueOnce(false);

    expect(await fileSystem.listFileNames('/missing')).toEqual([]);
  });
});
