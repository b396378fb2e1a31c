import type { OutgoingFile, PickedFile } from "./files";

/** Long enough for the browser to have started the download. */
const LINK_LIFE_MS = 60_000;

function base64Of(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(",")[1] ?? "");
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export function pickFile(extensions: string[]): Promise<PickedFile | undefined> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: extensions.join(),
    hidden: true,
  });
  // Safari reports no choice to an input that isn't in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && { name: file.name, size: file.size, base64: () => base64Of(file) });
    };
    input.click();
  });
}

export async function saveFile({ name, type, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}
