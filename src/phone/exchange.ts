import { Mutex } from 'async-mutex';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { Exchange } from '../device/files';
import { pick } from './picker';
import { deleteQuietly } from './tempFiles';

// Android throws on a second share sheet.
const shareSheet = new Mutex();

export const exchange: Exchange = {
  pick,

  async share({ uri }, mimeType) {
    if (!shareSheet.isLocked()) await shareSheet.runExclusive(() => shareAsync(uri, { mimeType }));
  },

  onOpened(listener) {
    let lent = 0;
    async function lend(url: string | null | undefined): Promise<void> {
      lent++;
      if (url && /^(file|content):/.test(url)) await listener({ uri: url, name: '' });
      // iOS leaves its copy here. The link itself is never deleted: on Android it is the original.
      if (--lent === 0) deleteQuietly(new Directory(Paths.document, 'Inbox'));
    }
    void Linking.getInitialURL().then(lend);
    const subscription = Linking.addEventListener('url', ({ url }) => void lend(url));
    return () => subscription.remove();
  },
};
