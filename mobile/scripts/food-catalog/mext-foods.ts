import { readSheet, type Row } from 'read-excel-file/node';
import type { SourceFood } from '../../src/domain/food-catalog-format';

const ID_COLUMN = 1;
const NAME_COLUMN = 3;
/** The text in `NAME_COLUMN` of the header row that identifies each nutrient column. */
const IDENTIFIER_ROW_TITLE = '成分識別子';

/** `Tr` (trace) is 0, `(x)` (estimated) is x, and `-` (not measured) is null. */
function parseValue(cell: Row[number] | undefined): number | null {
  const text = String(cell ?? '-').replace(/[()]/g, '');
  if (text === '-') return null;
  if (text === 'Tr') return 0;
  const value = Number(text);
  if (Number.isNaN(value)) throw new Error(`Nutrient cell must be a number, Tr or -, received "${text}"`);
  return value;
}

/**
 * Removes the classification headings, so that the name starts with the food. A heading that the
 * rest of the name lacks moves to the end, where a search still finds it.
 */
function formatName(officialName: string): string {
  const [, category = ''] = /（([^）]+)類）/.exec(officialName) ?? [];
  const words = officialName
    .replace(/＜.+?＞|[（［]([^）］]+類|その他)[）］]|[［］]/g, ' ')
    .trim()
    .split(/\s+/);
  const name = [...new Set(words)].join(' ');
  return name.includes(category) ? name : `${name}（${category}類）`;
}

function parseFood(row: Row, identifierRow: Row): SourceFood {
  function parseNutrient(identifier: string): number | null {
    const columnIndex = identifierRow.indexOf(identifier);
    if (columnIndex === -1) throw new Error(`The workbook has no column with identifier ${identifier}`);
    return parseValue(row[columnIndex]);
  }

  const kcal = parseNutrient('ENERC_KCAL');
  if (kcal === null) throw new Error(`ENERC_KCAL is missing for food ${row[ID_COLUMN]}`);
  return {
    name: formatName(String(row[NAME_COLUMN])),
    nutritionPer100G: {
      kcal,
      proteinG: parseNutrient('PROT-'),
      fatG: parseNutrient('FAT-'),
      carbG: parseNutrient('CHOCDF-'),
      saltG: parseNutrient('NACL_EQ'),
    },
    portions: [],
  };
}

/** Returns the foods on the first sheet of the MEXT main table by food number. */
export async function readMextFoods(workbook: Buffer): Promise<Map<string, SourceFood>> {
  const rows = await readSheet(workbook);
  const identifierRow = rows.find((row) => row[NAME_COLUMN] === IDENTIFIER_ROW_TITLE);
  if (!identifierRow) throw new Error(`The workbook's first sheet has no ${IDENTIFIER_ROW_TITLE} row`);
  const foodRows = rows.filter((row) => /^\d{5}$/.test(String(row[ID_COLUMN])));
  return new Map(foodRows.map((row) => [String(row[ID_COLUMN]), parseFood(row, identifierRow)]));
}
