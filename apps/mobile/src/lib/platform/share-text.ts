import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function shareJson(name: string, text: string) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}
