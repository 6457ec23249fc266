import { getDocumentAsync } from "expo-document-picker";
import type { Files } from "../types";

function download(name: string, content: Blob): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  // Safari reads the address only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export const files: Files = {
  saveText: async ({ name, mimeType, text }) => download(name, new Blob([text], { type: mimeType })),
  saveResponse: async (name, response) => download(name, await response.blob()),
  async pickDocument() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, size: file.size, part: file } : null;
  },
};
