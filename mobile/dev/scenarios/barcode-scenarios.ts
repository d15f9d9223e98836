import type { TFunction } from 'i18next';
import type { ProductLookupFailure } from '../../src/services/product-database';
import { SAMPLE_BARCODES } from '../fakes/fake-product-database';
import type { FakeServices } from '../fakes/fake-services';
import type { Scenario, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemoDay } from './set-ups';

interface ScannerScenarioOptions {
  /** The barcode that the camera reads as soon as it opens. */
  barcode?: string;
  configureServices?: (services: FakeServices) => void;
  listFurtherSteps: (t: TFunction) => ScenarioStep[];
}

function buildScannerScenario({
  barcode,
  configureServices,
  listFurtherSteps,
}: ScannerScenarioOptions): Scenario {
  return {
    setUp(context) {
      setUpDemoDay(context);
      configureServices?.(context.services);
      if (barcode) context.services.barcodeScanner.presentBarcode(barcode);
    },
    listSteps: (t) => [
      { press: t('entry.addTitle') },
      { press: t('food.barcode.title') },
      ...listFurtherSteps(t),
    ],
  };
}

function buildOutageScenario(outage: ProductLookupFailure): Scenario {
  return buildScannerScenario({
    barcode: SAMPLE_BARCODES.granola,
    configureServices: ({ productDatabase }) => productDatabase.setOutage(outage),
    listFurtherSteps: (t) => [{ waitFor: t(`food.barcode.failures.${outage}.title`) }],
  });
}

export const BARCODE_SCENARIOS: ScenariosByName = {
  'barcode-scanner': buildScannerScenario({ listFurtherSteps: (t) => [{ waitFor: t('food.barcode.hint') }] }),
  'barcode-found': buildScannerScenario({
    barcode: SAMPLE_BARCODES.granola,
    listFurtherSteps: (t) => [{ waitFor: t('food.portion.addAnother') }],
  }),
  'barcode-loading': buildScannerScenario({
    barcode: SAMPLE_BARCODES.granola,
    configureServices: ({ productDatabase }) => productDatabase.setOutage('stalled'),
    listFurtherSteps: (t) => [{ waitFor: t('food.barcode.lookingUp') }],
  }),
  'barcode-not-found': buildScannerScenario({
    barcode: SAMPLE_BARCODES.unknown,
    listFurtherSteps: (t) => [{ waitFor: t('food.barcode.label.title') }],
  }),
  'barcode-without-nutrition': buildScannerScenario({
    barcode: SAMPLE_BARCODES.withoutNutrition,
    listFurtherSteps: (t) => [{ waitFor: t('food.barcode.label.title') }],
  }),
  'barcode-offline': buildOutageScenario('offline'),
  'barcode-timeout': buildOutageScenario('timeout'),
  'barcode-rate-limited': buildOutageScenario('rateLimited'),
  'barcode-unavailable': buildOutageScenario('unavailable'),
  'barcode-camera-denied': buildScannerScenario({
    configureServices: ({ barcodeScanner }) => barcodeScanner.setCameraState('denied'),
    listFurtherSteps: (t) => [{ waitFor: t('food.barcode.camera.denied.title') }],
  }),
  'barcode-camera-broken': buildScannerScenario({
    configureServices: ({ barcodeScanner }) => barcodeScanner.setCameraState('broken'),
    listFurtherSteps: (t) => [{ waitFor: t('food.barcode.camera.unavailable.title') }],
  }),
  'barcode-typed-invalid': buildScannerScenario({
    listFurtherSteps: (t) => [
      { press: t('food.barcode.typeCode') },
      { fill: t('food.barcode.code'), text: '2000000000016' },
      { press: t('food.barcode.lookUp') },
    ],
  }),
};
