import { requireNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

interface BackupExclusion {
  exclude: (folderUri: string) => void;
}

/** Holds the database and all media. iOS moves it on updates, so its address is never stored. */
export function appFolder(): Directory {
  return new Directory(Paths.document, 'practice');
}

/** Creates the folder, keeps it out of iCloud, and gives its plain path. */
export function prepareAppFolder(): string {
  const folder = appFolder();
  folder.create({ idempotent: true });
  // File operations can clear the mark, so it is set at every launch.
  if (Platform.OS === 'ios')
    requireNativeModule<BackupExclusion>('BackupExclusion').exclude(folder.uri);
  return decodeURIComponent(new URL(folder.uri).pathname);
}
