// Stubs for expo-document-picker and expo-sharing. Both reject while their dialog is already open.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { writeContainerFile } from './fileSystem';

export const systemDialogs = {};

export function resetSystemDialogs() {
  Object.assign(systemDialogs, {
    isOpen: false,
    selectedFile: null,
    pickerType: null,
    sharedFiles: [],
  });
}

async function presentDialog() {
  if (systemDialogs.isOpen) throw new Error('Another dialog is already open');
  systemDialogs.isOpen = true;
  await Promise.resolve();
  systemDialogs.isOpen = false;
}

/** The copy that the picker places in the cache under a random name. */
export function createPickedFile(name, content) {
  const uri = writeContainerFile(
    `Caches/DocumentPicker/${randomUUID()}${path.extname(name)}`,
    content,
  );
  return { uri, name };
}

export async function getDocumentAsync({ type }) {
  systemDialogs.pickerType = type;
  await presentDialog();
  const { selectedFile } = systemDialogs;
  return { canceled: !selectedFile, assets: selectedFile && [selectedFile] };
}

export async function shareAsync(uri, { mimeType }) {
  await presentDialog();
  systemDialogs.sharedFiles.push({ uri, mimeType });
}
