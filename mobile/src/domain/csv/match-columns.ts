import { COLUMN_SPECS, IMPORT_FIELDS, type ImportField } from './column-specs';

interface Column {
  index: number;
  /** As the file spells it. */
  heading: string;
  /** The normalized unit in the heading, or an empty string. */
  unit: string;
}

export type Columns = Partial<Record<ImportField, Column>>;

/** Removes differences of letter case, character width, spacing and punctuation. */
export function normalizeLabel(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-.,:*/"()[\]【】]/g, '');
}

function findColumn(headings: string[], field: ImportField): Column | undefined {
  const { names, units } = COLUMN_SPECS[field];
  const labels = headings.map(normalizeLabel);
  for (const name of names.map(normalizeLabel)) {
    for (const unit of [...(units?.keys() ?? []), '']) {
      const index = labels.indexOf(name + unit);
      const heading = headings[index];
      if (heading !== undefined) return { index, heading: heading.trim(), unit };
    }
  }
  return undefined;
}

/** Returns `columns` with the units in `cells`, or null if `cells` is not a row of units. */
export function applyUnitsRow(columns: Columns, cells: string[]): Columns | null {
  const changes = IMPORT_FIELDS.flatMap((field) => {
    const column = columns[field];
    const unit = normalizeLabel((column && cells[column.index]) ?? '');
    return COLUMN_SPECS[field].units?.has(unit) ? [[field, { ...column, unit }]] : [];
  });
  const hasDigits = cells.some((cell) => /\d/.test(normalizeLabel(cell)));
  return changes.length > 0 && !hasDigits ? { ...columns, ...Object.fromEntries(changes) } : null;
}

/** Returns the recognized columns, or null if `headings` lacks a date or any value to import. */
export function matchColumns(headings: string[]): Columns | null {
  if (!findColumn(headings, 'date')) return null;
  const columns: Columns = Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, findColumn(headings, field)]),
  );
  // Beside a food's name and energy, a bare "Weight" is the portion.
  if (columns.name && columns.kcal && normalizeLabel(columns.weight?.heading ?? '') === 'weight') {
    delete columns.weight;
  }
  const hasMeasurementRows = columns.category && columns.quantity && columns.quantityUnit;
  const valueColumn = columns.kcal ?? columns.intakeKcal ?? columns.exerciseKcal ?? columns.weight;
  return valueColumn || hasMeasurementRows ? columns : null;
}
