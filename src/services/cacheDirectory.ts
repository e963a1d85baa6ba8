import { Directory, Paths } from 'expo-file-system';

/** Deletes the subdirectory `name` of the app's cache directory, if it exists. */
export function deleteCacheSubdirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
