import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const KINDS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }
};

const SHARE_FAILS_WITHIN_MS = 1000;

export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
  /** Drops the copy that was made for reading. */
  release(): void;
}

/** Makes a text file from the pieces that `fill` writes, and hands it to the share sheet. */
export async function saveFile(
  name: string,
  kind: keyof typeof KINDS,
  fill: (write: (text: string) => void) => Promise<unknown>
) {
  // A file stays until the next export, since the app it went to may read it late.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, `${name}.${kind}`);
  file.create();
  await fill(text => file.write(text, { append: true }));
  // iOS never answers if the user picks an app and then cancels there. A failure comes at once.
  await Promise.race([
    shareAsync(file.uri, KINDS[kind]),
    new Promise(resolve => setTimeout(resolve, SHARE_FAILS_WITHIN_MS))
  ]);
}

/** Lets the user choose a file of any type: mail and cloud drives often mislabel JSON. */
export async function pickFile(): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    text: () => copy.text(),
    release: () => copy.delete()
  };
}
