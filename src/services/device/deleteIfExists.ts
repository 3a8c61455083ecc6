import type { Directory, File } from 'expo-file-system';

/** expo-file-system throws when asked to delete a path that does not exist. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
