import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { files } from "@/platform/phone/files";
import { text } from "@/platform/phone/text";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function lastShared() {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { file: new File(uri), options };
}

test("text is written to a file of that name, which the share sheet gets", async () => {
  await files.saveText({ name: "costs.csv", mimeType: "text/csv", text: "车牌,Profit\r\n" });
  const { file, options } = lastShared();
  expect([file.name, await file.text(), options?.mimeType]).toEqual(["costs.csv", "车牌,Profit\r\n", "text/csv"]);
});

test("only the file shared last stays in the cache", async () => {
  await files.saveText({ name: "first.csv", mimeType: "text/csv", text: "1" });
  const first = lastShared().file;
  await files.saveText({ name: "second.csv", mimeType: "text/csv", text: "2" });
  expect([first.exists, lastShared().file.exists]).toEqual([false, true]);
});

test("a customer's name in a file name stays a name", async () => {
  await files.saveText({ name: "../A/B#1?.csv", mimeType: "text/csv", text: "" });
  expect(lastShared().file.uri).toBe(`${Paths.cache.uri}shared/..-A-B-1-.csv`);
});

test("a download is written piece by piece", async () => {
  const body = new ReadableStream({
    start(stream) {
      for (const piece of ["%PDF-", "1.7"]) stream.enqueue(new TextEncoder().encode(piece));
      stream.close();
    },
  });
  const headers = new Headers({ "content-type": "application/pdf; charset=binary" });
  await files.saveResponse("statement.pdf", { body, headers } as Response);
  const { file, options } = lastShared();
  expect([await file.text(), options?.mimeType]).toEqual(["%PDF-1.7", "application/pdf"]);
});

test("a picked document always has a type, without which Android sends no part", async () => {
  const picked = { uri: "file:///cache/bill", name: "账单.csv" };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...picked, size: 9, lastModified: 0 }] });
  const part = { ...picked, type: "application/octet-stream" };
  expect(await files.pickDocument()).toEqual({ name: "账单.csv", size: 9, part });

  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickDocument()).toBeNull();
});

test("a text goes to the share sheet or the clipboard", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  expect(await text.share("Join with K7Q2")).toBe("shared");
  expect(share).toHaveBeenCalledWith({ message: "Join with K7Q2" });
  await text.copy("K7Q2");
  expect(setStringAsync).toHaveBeenCalledWith("K7Q2");
});
