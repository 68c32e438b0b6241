import { getDocumentAsync } from 'expo-document-picker';

import type { Exchange } from '../device/files';

let picking = false;

export const pick: Exchange['pick'] = async (kind) => {
  // A second picker throws while the first is open.
  if (picking) return null;
  picking = true;
  try {
    // Messengers and older Androids give plan files any type at all, so those are not filtered.
    const type = kind === 'audio' ? ['audio/*', 'application/ogg'] : '*/*';
    const asset = (await getDocumentAsync({ type, copyToCacheDirectory: true, base64: false }))
      .assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  } finally {
    picking = false;
  }
};
