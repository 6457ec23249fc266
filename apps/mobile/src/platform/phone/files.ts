import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { Files } from "../types";

/** The receiving app may read a file after the sheet has closed, so it stays until the next one is shared. */
function fileToShare(name: string): File {
  const folder = new Directory(Paths.cache, "shared");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name.replace(/[^\p{L}\p{N} ._-]/gu, "-"));
  file.create();
  return file;
}

export const files: Files = {
  async saveText({ name, mimeType, text }) {
    const file = fileToShare(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async saveResponse(name, response) {
    const file = fileToShare(name);
    // A fleet's archive can be larger than the phone's memory.
    await response.body?.pipeTo(file.writableStream());
    const mimeType = response.headers.get("content-type")?.split(";")[0];
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  async pickDocument() {
    // No filter by type: Android's providers call a CSV file anything from text/plain to octet-stream.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const { uri, name, size = 0, mimeType } = asset;
    return { name, size, part: { uri, name, type: mimeType ?? "application/octet-stream" } };
  },
};
