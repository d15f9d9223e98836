import writeExcelFile, { type SheetData } from 'write-excel-file/universal';

type Value = string | number;

interface MextRow {
  id?: string;
  name?: string;
  kcal?: Value;
  proteinG?: Value;
}

const IDENTIFIERS = ['ENERC', 'ENERC_KCAL', 'PROTCAA', 'PROT-', 'FAT-', 'CHOCDF-', 'NACL_EQ'];

export async function buildWorkbook(rows: SheetData) {
  const blob = await writeExcelFile(rows).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

/** Builds a workbook in the ministry's layout with one invented food. */
export function buildMextWorkbook({
  id = '99001',
  name = 'しけん　生',
  kcal = 120,
  proteinG = 4.5,
}: MextRow = {}) {
  return buildWorkbook([
    ['食品群', '食品番号', '索引番号', '食品名'],
    [null, null, null, '成分識別子', ...IDENTIFIERS],
    [id.slice(0, 2), id, '0001', name, 502, kcal, 4.1, proteinG, '1.0', 22.3, 0.4],
  ]);
}
