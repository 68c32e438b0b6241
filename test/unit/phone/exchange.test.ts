import { Linking } from 'react-native';

import { redirectSystemPath } from '../../../src/app/+native-intent';
import { disk, writeContainerFile } from '../../support/native/fileSystem';
import { IS_IOS, openUrl } from '../../support/native/system';
import { createPickedFile, systemDialogs } from '../../support/native/systemDialogs';
import { flushPromises, phone } from '../../support/stubbedPhone';

const { exchange, temp } = phone;

test('a double tap opens one picker', async () => {
  systemDialogs.selectedFile = createPickedFile('Etude.mp3', 'content');
  const results = await Promise.all([exchange.pick('audio'), exchange.pick('audio')]);
  expect(results).toEqual([systemDialogs.selectedFile, null]);
});

test('plan files are picked without a type filter', async () => {
  await exchange.pick('any');
  expect(systemDialogs.pickerType).toBe('*/*');
});

test('a double tap opens one share sheet', async () => {
  const file = await temp.write('week.csv', []);
  await Promise.all([exchange.share(file, 'text/csv'), exchange.share(file, 'text/csv')]);
  expect(systemDialogs.sharedFiles).toEqual([{ uri: file.uri, mimeType: 'text/csv' }]);
});

describe('a file opened from another app', () => {
  /** iOS copies the file into the app's inbox. Android passes the original by content URI. */
  function createExternalFile() {
    if (IS_IOS) return writeContainerFile('Documents/Inbox/week.plan.json', 'plan');
    disk.files.set('content://messenger/42', Buffer.from('plan'));
    return 'content://messenger/42';
  }

  function collectOpenedContents() {
    const contents = [];
    exchange.onOpened(async (file) => contents.push(String(await temp.read(file, 100))));
    return contents;
  }

  test('is delivered on a cold start', async () => {
    Linking.getInitialURL.mockResolvedValue(createExternalFile());
    const contents = collectOpenedContents();
    await flushPromises();
    expect(contents).toEqual(['plan']);
  });

  test('is delivered to a running app', async () => {
    const contents = collectOpenedContents();
    openUrl(createExternalFile());
    await flushPromises();
    expect(contents).toEqual(['plan']);
  });

  test('is deleted afterwards only if it is a copy', async () => {
    const uri = createExternalFile();
    collectOpenedContents();
    openUrl(uri);
    await flushPromises();
    expect(disk.files.has(uri)).toBe(!IS_IOS);
  });

  test('does not navigate a running app', () => {
    expect(redirectSystemPath({ path: createExternalFile(), initial: false })).toBe('');
  });

  test('is not confused with a deep link', async () => {
    const listener = jest.fn();
    exchange.onOpened(listener);
    openUrl('musicpracticetimer://reports');
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
