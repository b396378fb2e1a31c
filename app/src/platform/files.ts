import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile {
  name: string;
  /** In bytes. Check it before reading. */
  size: number;
  base64(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  /** Such as "text/csv". */
  type: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Resolves to undefined if the person cancels. Phones offer every file, as their apps disagree on a CSV's type. */
export async function pickFile(_extensions: string[]): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  return { name: picked.name, size: file.size, base64: () => file.base64() };
}

/** Opens the share sheet, where the person saves, sends or prints the file. */
export async function saveFile({ name, type, content }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name.replaceAll("/", "-"));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
}
