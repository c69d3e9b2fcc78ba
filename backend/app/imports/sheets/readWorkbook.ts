import readXlsxFile from 'read-excel-file/node';

export const isWorkbook = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

export async function readWorkbook(bytes: Uint8Array): Promise<string[][][]> {
  const sheets = await readXlsxFile(Buffer.from(bytes));
  return sheets.map(({ data }) => data.map((row) => row.map((value) => String(value ?? ''))));
}
