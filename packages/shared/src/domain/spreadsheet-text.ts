/** A quote keeps a spreadsheet from running the text. The importer takes exactly this one off again. */
export const guardedText = (text: string): string => (/^\s*'*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text);
