// A spreadsheet runs a cell that starts with = + - or @. An apostrophe in front keeps it text; reading takes it off.

export const guardFormula = (text: string): string =>
  /^'*[=+\-@＝＋－＠\t\r]/.test(text) ? `'${text}` : text;

export const unguardFormula = (text: string): string =>
  /^'+[=+\-@＝＋－＠\t\r]/.test(text) ? text.slice(1) : text;
