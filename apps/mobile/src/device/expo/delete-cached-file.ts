import { File } from 'expo-file-system';

/** Deletes a copy that a native module left in the app's cache, which must not keep the user's photos. */
export function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}
