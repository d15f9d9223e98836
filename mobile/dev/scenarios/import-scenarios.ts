import type { TFunction } from 'i18next';
import { exportCsv } from '../../src/actions/export-csv';
import { MAX_IMPORT_ROW_COUNT } from '../../src/domain/csv/read-table';
import { BYTES_PER_MB } from '../../src/domain/file-size';
import { listDates } from '../../src/domain/local-date';
import type { en } from '../../src/i18n/en/catalog';
import type { PickedFile } from '../../src/services/file-picker';
import { NOW } from '../seeds/builders';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay, setUpNewUser } from './set-ups';
import { listSettingsSteps } from './settings-scenarios';

const DIARY_ROWS = listDates({ startDate: '2026-09-01', endDate: '2026-12-31' }).flatMap(
  (localDate, dayIndex) => [
    `${localDate},Breakfast,Granola,380,,,,${(71 - dayIndex / 60).toFixed(1)}`,
    `${localDate},Lunch,Soba,520,${dayIndex % 3 === 0 ? 'Jogging,30,240' : ',,'},`,
    `${localDate},Dinner,Curry,760,,,,`,
  ],
);
const DIARY_TEXT = [
  'Date,Meal,Food,Calories,Exercise,Minutes,Calories burned,Weight (kg)',
  ...DIARY_ROWS,
  '2027-01-02,Snack,Vitamin tablet,,,,,',
  '2027-01-03,,,,,,,685',
  '2027-01-32,Lunch,Ramen,820,,,,',
].join('\n');
const DIARY_COUNT_VALUES = { count: 529, formattedCount: '529' };

function buildLongFile(rowCount: number): string {
  return `Date,Food,Calories\n${'2026-11-02,Banana,93\n'.repeat(rowCount)}`;
}

function listOpenSteps(t: TFunction): ScenarioStep[] {
  return listSettingsSteps(t, t('settings.rows.importExport'));
}

function listChooseSteps(t: TFunction): ScenarioStep[] {
  return [
    ...listOpenSteps(t),
    { press: t('importExport.import.title') },
    { press: t('importExport.import.chooseFile') },
  ];
}

function buildFileScenario(
  text: string,
  listFinalSteps: (t: TFunction) => ScenarioStep[],
  overrides?: Partial<PickedFile>,
): Scenario {
  return {
    setUp(context) {
      setUpDemoDay(context);
      context.services.filePicker.setFile(text, { name: 'diary-2026.csv', ...overrides });
    },
    listSteps: (t) => [...listChooseSteps(t), ...listFinalSteps(t)],
  };
}

function buildFailureScenario(
  reason: keyof typeof en.importExport.import.failures,
  text: string,
  overrides?: Partial<PickedFile>,
): Scenario {
  return buildFileScenario(
    text,
    (t) => [{ waitFor: t(`importExport.import.failures.${reason}.title`) }],
    overrides,
  );
}

export const IMPORT_SCENARIOS: ScenariosByName = {
  'import-export': { setUp: setUpDemo, listSteps: listOpenSteps },
  'export-empty': { setUp: setUpNewUser, listSteps: listOpenSteps },
  'export-failed': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.fileSharer.failNextShare();
    },
    listSteps: (t) => [
      ...listOpenSteps(t),
      { press: t('importExport.kinds.dailyTotals') },
      { waitFor: t('importExport.shareFailed') },
    ],
  },
  import: {
    setUp: setUpDemoDay,
    listSteps: (t) => [...listOpenSteps(t), { press: t('importExport.import.title') }],
  },
  'import-progress': buildFileScenario(buildLongFile(MAX_IMPORT_ROW_COUNT), (t) => [
    { waitFor: t('importExport.import.checkingRows') },
  ]),
  'import-weight-unit': buildFileScenario('Date,Weight\n2026-11-02,151.0\n2026-11-03,150.6', (t) => [
    { waitFor: t('importExport.import.weightUnitQuestion.title') },
  ]),
  'import-date-order': buildFileScenario('Date,Weight (kg)\n02/11/2026,68.5\n03/11/2026,68.3', (t) => [
    { waitFor: t('importExport.import.dateOrderQuestion.message') },
  ]),
  'import-preview': buildFileScenario(DIARY_TEXT, () => [{ waitFor: 'diary-2026.csv' }]),
  'import-done': buildFileScenario(DIARY_TEXT, (t) => [
    { press: t('importExport.import.submit', DIARY_COUNT_VALUES) },
    { waitFor: t('importExport.import.imported', DIARY_COUNT_VALUES) },
  ]),
  'import-duplicates': {
    setUp(context) {
      setUpDemo(context);
      context.services.filePicker.setFile(exportCsv(context.database, 'meals', context.language, NOW));
    },
    listSteps: (t) => [...listChooseSteps(t), { waitFor: t('importExport.import.nothingNewTitle') }],
  },
  'import-all-skipped': buildFileScenario(
    'Date,Food,Calories\n2031-01-05,Toast,220\n,Apple,80\n2026-11-02,Tea,a few',
    (t) => [{ waitFor: t('importExport.import.allSkipped') }],
  ),
  'import-no-header': buildFailureScenario('noHeader', 'Name,Phone\nReception,1234'),
  'import-no-rows': buildFailureScenario('noRows', 'Date,Weight (kg)\n'),
  'import-stray-quote': buildFailureScenario('unbalancedQuotes', 'Date,Food,Calories\n2026-11-02,"Toast,220'),
  'import-too-many-rows': buildFailureScenario('tooManyRows', buildLongFile(MAX_IMPORT_ROW_COUNT + 1)),
  'import-too-large': buildFailureScenario('tooLarge', '', { sizeBytes: 51 * BYTES_PER_MB }),
  'import-unreadable': buildFailureScenario('unreadable', '', {
    readText: () => Promise.reject(new Error('Simulated read failure')),
  }),
};
