import type { Language } from '../../src/domain/settings';
import type { Network } from '../../src/services/network';
import type {
  ProductDatabase,
  ProductLookupFailure,
  ProductLookupResult,
} from '../../src/services/product-database';

/** Prefix 20 is for in-store use, so no real product has these codes. */
export const SAMPLE_BARCODES = {
  granola: '2000000000015',
  withoutNutrition: '2000000000022',
  unknown: '2000000000039',
};

/** `stalled` never answers. */
type Outage = ProductLookupFailure | 'stalled';

export interface FakeProductDatabase extends ProductDatabase {
  setOutage: (outage: Outage | null) => void;
  requestedBarcodes: string[];
}

function findSampleProduct(barcode: string, language: Language): ProductLookupResult {
  if (barcode === SAMPLE_BARCODES.withoutNutrition)
    return { status: 'incomplete', name: { en: 'Sesame crackers', ja: 'ごまクラッカー' }[language] };
  if (barcode !== SAMPLE_BARCODES.granola) return { status: 'notFound' };
  const name = { en: 'Maple nut granola', ja: 'メープルナッツグラノーラ' }[language];
  const food = { name, amountG: 100, kcal: 440, proteinG: 9, fatG: 15, carbG: 67, saltG: 0.5 };
  return { status: 'found', product: { food, servingG: 50, packageG: 380 } };
}

export function createFakeProductDatabase(network: Network): FakeProductDatabase {
  const requestedBarcodes: string[] = [];
  let currentOutage: Outage | null = null;
  return {
    async lookUpProduct(barcode, language) {
      if (!network.isOnline()) return { status: 'failed', reason: 'offline' };
      requestedBarcodes.push(barcode);
      if (currentOutage === 'stalled') return new Promise(() => {});
      return currentOutage
        ? { status: 'failed', reason: currentOutage }
        : findSampleProduct(barcode, language);
    },
    setOutage(outage) {
      currentOutage = outage;
    },
    requestedBarcodes,
  };
}
