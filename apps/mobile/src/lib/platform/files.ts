import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const KINDS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }
};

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
  await shareAsync(file.uri, KINDS[kind]);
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
