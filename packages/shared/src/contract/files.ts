import { defineRefusals } from "./route";

export * from "./exports";
export * from "./import-options";
export * from "./imports";

export const fileRefusals = defineRefusals({
  encoding_unknown: [400, "There is no such encoding. Name one such as gbk or windows-1252."],
  file_empty: [400, "The file is empty."],
  file_unreadable: [415, "This is no CSV or XLSX file that can be read. Save it as one, with no password."],
  file_too_many_rows: [413, "The file has more than 200,000 rows. Split it."],
  file_too_wide: [413, "A row has more than 200 columns, or more than a megabyte of text."],
  file_unpacks_too_large: [413, "The workbook unpacks to more than 250 MB. Split it, or save it as CSV."],
  too_many_new_names: [413, "An import adds 2,000 accounts, categories, vehicles and drivers at most."],
  import_in_use: [409, "Later records depend on what this import booked. Undo or unlink those first."],
});
