import type { Exchange } from '../src/device/files';
import { pick } from '../src/phone/picker';
import { temp, toTempFile } from './tempFiles';

export const exchange: Exchange = {
  pick,

  /** Sharing is a download. */
  async share({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  /** "Open with" is a file dropped on the page. */
  onOpened(listener) {
    const listening = new AbortController();
    const { signal } = listening;

    function drop(event: DragEvent): void {
      for (const dropped of event.dataTransfer?.files ?? []) {
        event.preventDefault();
        const file = toTempFile(dropped, dropped.name);
        void listener(file).finally(() => temp.remove(file));
      }
    }

    addEventListener('dragover', (event) => event.preventDefault(), { signal });
    addEventListener('drop', drop, { signal });
    return () => listening.abort();
  },
};
