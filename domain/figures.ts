// Figures that read the same in both languages.

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** 12,000 */
export const groupedDigits = (value: number): string =>
  String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** ¥12,000 */
export const yenText = (amount: number): string =>
  `${amount < 0 ? '-' : ''}¥${groupedDigits(Math.abs(amount))}`;

/** 21.0975, 163: all four stored decimals and no trailing zeros. */
export const kmFigure = (km: number): string => groupedDigits(Number(km.toFixed(4)));

/** 270 minutes is 4:30, and 450 seconds is 7:30. */
export function sixtieths(amount: number): string {
  const whole = Math.round(Math.abs(amount));
  return `${amount < 0 && whole > 0 ? '-' : ''}${Math.floor(whole / 60)}:${twoDigits(whole % 60)}`;
}

/** 3:28:05, or 48:10 under an hour. */
export function stopwatchTime(seconds: number): string {
  const whole = Math.round(seconds);
  return whole < 3600 ? sixtieths(whole) : `${sixtieths(Math.floor(whole / 60))}:${twoDigits(whole % 60)}`;
}

/** The whole number that was typed, in digits of either width and with any commas; null for anything else. */
export function typedWholeNumber(text: string): number | null {
  const digits = text.normalize('NFKC').replace(/[,\s]/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

/** Typed hours and minutes as minutes, or minutes and seconds as seconds. One part may be left blank. */
export function typedSixtieths(parts: readonly string[]): number | null {
  if (parts.join('').trim() === '') return null;
  const [whole = null, rest = null] = parts.map((part) => typedWholeNumber(part.trim() || '0'));
  return whole === null || rest === null || rest > 59 ? null : whole * 60 + rest;
}
