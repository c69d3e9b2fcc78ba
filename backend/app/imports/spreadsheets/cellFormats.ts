// The reader gives a date cell without its format, so a date alone and a date at 0:00 would look the same.
import { cellPosition } from './vetWorkbook';

/** Each counts from 1. */
type CellPlace = Record<'sheet' | 'row' | 'column', number>;

const BUILT_IN_DATE_AND_TIME = '22';

/** Quoted words and brackets, which hold a locale or a colour, are no part of the pattern. */
const showsHours = (formatCode: string) => /h/i.test(formatCode.replace(/"[^"]*"|\[[^\]]*\]|\\./g, ''));

type Attributes = Record<string, string>;

/** Watches a workbook's elements, in whichever order its parts come, for the number cells that show a time. */
export function clockCellWatcher() {
  const clockFormats = new Set([BUILT_IN_DATE_AND_TIME]);
  const formatOfStyle: string[] = [];
  const relationOfSheet: (string | undefined)[] = [];
  const partOfRelation = new Map<string | undefined, string>();
  /** By part, row and column. */
  const styleOfCell = new Map<string, number>();
  let isInCellStyles = false;
  let cell: Attributes = {};

  return {
    onElement(name: string, attributes: Attributes, part: string) {
      const { numFmtId = '', formatCode = '', Id, Target = '' } = attributes;
      if (name === 'c') cell = attributes;
      else if (name === 'v' && cell.s && (cell.t ?? 'n').match(/^[nd]$/))
        styleOfCell.set([part, ...cellPosition(cell.r ?? '')].join(), Number(cell.s));
      else if (name === 'numFmt' && showsHours(formatCode)) clockFormats.add(numFmtId);
      else if (name === 'xf' && isInCellStyles) formatOfStyle.push(numFmtId);
      else if (name.endsWith('Xfs')) isInCellStyles = name === 'cellXfs';
      else if (name === 'sheet')
        relationOfSheet.push(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1]);
      else if (name === 'Relationship' && part === 'xl/_rels/workbook.xml.rels')
        partOfRelation.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
    },

    showsTime({ sheet, row, column }: CellPlace): boolean {
      const style = styleOfCell.get([partOfRelation.get(relationOfSheet[sheet - 1]), row, column].join());
      return clockFormats.has(formatOfStyle[style ?? 0] ?? '');
    },
  };
}
