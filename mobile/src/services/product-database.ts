import type { Food } from '../domain/entries';
import type { Language } from '../domain/settings';

export interface Product {
  /** The nutrition of 100 g or of one serving. `name` is empty if the database has none. */
  food: Food;
  servingG: number | null;
  packageG: number | null;
}

export type ProductLookupFailure = 'offline' | 'timeout' | 'rateLimited' | 'unavailable';

export type ProductLookupResult =
  | { status: 'found'; product: Product }
  /** The product is listed without a usable energy value. */
  | { status: 'incomplete'; name: string }
  | { status: 'notFound' }
  | { status: 'failed'; reason: ProductLookupFailure };

export interface ProductDatabase {
  /** `language` chooses among the product's names on the phone. It is not sent. */
  lookUpProduct: (barcode: string, language: Language) => Promise<ProductLookupResult>;
}
