import { listCacheFiles } from '../../support/appHarness';
import { faults } from '../../support/native/faults';
import { disk, writeContainerFile } from '../../support/native/fileSystem';
import { sqlite } from '../../support/native/sqlite';
import { IS_IOS } from '../../support/native/system';
import { createPickedFile } from '../../support/native/systemDialogs';
import { mockExcludeFromBackup, phone } from '../../support/stubbedPhone';

const { media, temp } = phone;

describe('the data directory', () => {
  test('is passed to SQLite as a decoded path', async () => {
    await phone.openSqlite();
    expect(sqlite.location).toBe('/App Container/Documents/practice');
  });

  test('is excluded from iCloud backup on iOS', async () => {
    await phone.openSqlite();
    const expectedCalls = IS_IOS ? [['file:///App%20Container/Documents/practice']] : [];
    expect(mockExcludeFromBackup.mock.calls).toEqual(expectedCalls);
  });
});

describe('media files', () => {
  test('keep moves the file into the data directory and returns its size', async () => {
    expect(await media.keep(createPickedFile('a.mp3', 'abc'), 'audio/1.mp3')).toBe(3);
    expect([...disk.files.keys()]).toEqual([
      'file:///App%20Container/Documents/practice/audio/1.mp3',
    ]);
  });

  test('locate gives null for a missing file', async () => {
    expect(await media.locate('audio/missing.mp3')).toBeNull();
  });

  test('remove ignores a missing file', async () => {
    await expect(media.remove('audio/missing.mp3')).resolves.toBeUndefined();
  });
});

describe('temporary files', () => {
  test('write appends the chunks in order', async () => {
    const { uri } = await temp.write('练习 100%.csv', [Buffer.from('ab'), Buffer.from('cd')]);
    expect(disk.files.get(uri).toString()).toBe('abcd');
  });

  test('a failed write leaves no file or handle', async () => {
    faults.isDiskFull = true;
    await expect(temp.write('a.csv', [Buffer.from('ab')])).rejects.toThrow('ENOSPC');
    expect(disk.openHandleCount).toBe(0);
    expect(listCacheFiles()).toEqual([]);
  });

  test('read rejects a file over maxBytes', async () => {
    expect(await temp.read(createPickedFile('a.json', 'abcd'), 3)).toBe('tooLarge');
  });

  test('clear deletes exports, and the files of the camera, picker and recorder', async () => {
    await temp.write('a.csv', []);
    for (const directory of ['Camera', 'DocumentPicker', IS_IOS ? 'ExpoAudio' : 'Audio']) {
      writeContainerFile(`Caches/${directory}/file`, 'content');
    }
    temp.clear();
    expect(listCacheFiles()).toEqual([]);
  });
});
