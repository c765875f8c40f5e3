import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a file through the share sheet, where it can be kept or sent on. */
export async function saveFile(name: string, mimeType: string, content: string | Uint8Array<ArrayBuffer>) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
