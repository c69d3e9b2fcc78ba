// One worksheet of text cells, packed as it is written. The xlsx libraries hold a whole workbook several times over.
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { inSlices } from '../../services/slices';
import { guardFormula } from './formulas';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** By their type. */
const PARTS = {
  worksheet: 'worksheets/sheet1.xml',
  styles: 'styles.xml',
  sharedStrings: 'sharedStrings.xml',
};

const override = ([type, name]: [string, string]) =>
  `<Override PartName="/xl/${name}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

const relationships = (targets: Record<string, string>) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(targets)
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATION}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${Object.entries({ ...PARTS, 'sheet.main': 'workbook.xml' })
      .map(override)
      .join('')}</Types>`,
  '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relationships(PARTS),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATION}">
    <sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  // The second style, with format 49, is "Text": what is typed there stays as it is typed.
  'xl/styles.xml': `<styleSheet ${MAIN}>
    <fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders count="1"><border/></borders>
    <cellStyleXfs count="1"><xf/></cellStyleXfs>
    <cellXfs count="2"><xf xfId="0"/><xf xfId="0" numFmtId="49" applyNumberFormat="1"/></cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`,
};

const WORKSHEET_START = `<worksheet ${MAIN}>
  <sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
  <cols><col min="1" max="256" width="18" customWidth="1" style="1"/></cols><sheetData>`;

const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

function sharedString(text: string): string {
  // A text cell of a workbook never runs, so only an apostrophe that reading would take off needs a guard.
  const guarded = text.startsWith("'") ? guardFormula(text) : text;
  const escaped = guarded
    .replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`)
    // The format reads _x000D_ as a character's code, which is also how it takes those that XML forbids.
    .replace(
      /_(?=x[\da-f]{4}_)|[\0-\x08\x0b\x0c\x0e-\x1f\uFFFE\uFFFF]/gi,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );
  return `<si><t xml:space="preserve">${escaped}</t></si>`;
}

export async function writeWorkbook(slices: AsyncIterable<string[][]>): Promise<Buffer> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  function startPart(name: string, xml: string, isWhole = false) {
    const part = new ZipDeflate(name, { level: 3 });
    zip.add(part);
    part.push(strToU8(DECLARATION + xml), isWhole);
    return (more: string, isLast = false) => part.push(strToU8(more), isLast);
  }
  for (const [name, xml] of Object.entries(FIXED_PARTS)) startPart(name, xml, true);
  const addRows = startPart(`xl/${PARTS.worksheet}`, WORKSHEET_START);

  const indexOfText = new Map<string, number>();
  let rowNumber = 0;
  for await (const slice of slices) {
    const cell = (text: string, index: number) => {
      if (!text) return '';
      if (!indexOfText.has(text)) indexOfText.set(text, indexOfText.size);
      return `<c r="${columnLetters(index)}${rowNumber}" s="1" t="s"><v>${indexOfText.get(text)}</v></c>`;
    };
    addRows(slice.map((row) => `<row r="${++rowNumber}">${row.map(cell).join('')}</row>`).join(''));
  }
  addRows('</sheetData></worksheet>', true);

  const addStrings = startPart(`xl/${PARTS.sharedStrings}`, `<sst ${MAIN}>`);
  await inSlices([...indexOfText.keys()], (texts) => addStrings(texts.map(sharedString).join('')));
  addStrings('</sst>', true);
  zip.end();
  return Buffer.concat(pieces);
}
