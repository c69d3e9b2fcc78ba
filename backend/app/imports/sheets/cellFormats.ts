// The reader gives a date cell without its format, so a date alone and a date at 0:00 would look the same.

const BUILT_IN_DATE_AND_TIME = '22';

/** Quoted words and brackets, which hold a locale or a colour, are no part of the pattern. */
const showsHours = (formatCode: string) => /h/i.test(formatCode.replace(/"[^"]*"|\[[^\]]*\]|\\./g, ''));

type Attributes = Record<string, string>;

/** Watches a workbook's elements, in whichever order its parts come, for the number cells that show a time. */
export function clockCellWatcher() {
  const clockFormats = new Set([BUILT_IN_DATE_AND_TIME]);
  const formatOfStyle: string[] = [];
  const addressesOfStyle: Record<number, string[]> = {};
  let isInCellStyles = false;

  return {
    onElement(name: string, { numFmtId = '', formatCode = '', r = '', s, t = 'n' }: Attributes) {
      if (name === 'c' && s && (t === 'n' || t === 'd')) (addressesOfStyle[Number(s)] ??= []).push(r);
      else if (name === 'numFmt' && showsHours(formatCode)) clockFormats.add(numFmtId);
      else if (name === 'xf' && isInCellStyles) formatOfStyle.push(numFmtId);
      else if (name.endsWith('Xfs')) isInCellStyles = name === 'cellXfs';
    },
    /** Such as `F5`, on any worksheet. */
    addresses: () =>
      formatOfStyle.flatMap((format, style) => (clockFormats.has(format) && addressesOfStyle[style]) || []),
  };
}
