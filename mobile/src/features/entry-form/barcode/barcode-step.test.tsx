import { act, screen } from '@testing-library/react-native';
import { SAMPLE_BARCODES } from '../../../../dev/fakes/fake-product-database';
import type { FakeServices } from '../../../../dev/fakes/fake-services';
import { getDemoFood } from '../../../../dev/seeds/demo-menu';
import { typeMeal } from '../../../../test/entry-actions';
import { renderApp } from '../../../../test/render-app';
import { fillField, pressButton } from '../../../../test/user-actions';
import { mealEntries, savedMeals } from '../../../database/schema';

async function openScanner() {
  await pressButton('Add entry');
  await pressButton('Scan barcode');
}

async function scanBarcode(services: FakeServices, barcode: string) {
  services.barcodeScanner.presentBarcode(barcode);
  await openScanner();
}

it('logs one serving of a scanned product', async () => {
  const { services, database } = await renderApp();
  await scanBarcode(services, SAMPLE_BARCODES.granola);

  await pressButton('Save');

  expect(database.select().from(mealEntries).all()).toMatchObject([
    { name: 'Maple nut granola', amountG: 50, kcal: 220, source: 'barcode' },
  ]);
});

it('saves a typed meal together with a product that is scanned after it', async () => {
  const { services, database } = await renderApp();
  services.barcodeScanner.presentBarcode(SAMPLE_BARCODES.granola);
  await typeMeal('Yogurt', '90');
  await pressButton('Scan barcode');

  await pressButton('Save 2 foods');

  expect(database.select().from(mealEntries).all()).toMatchObject([
    { name: 'Yogurt' },
    { name: 'Maple nut granola' },
  ]);
});

it('credits Open Food Facts beside its data', async () => {
  const { services } = await renderApp();

  await scanBarcode(services, SAMPLE_BARCODES.granola);

  expect(await screen.findByText('Data: Open Food Facts')).toBeOnTheScreen();
});

it('finds a saved item without a request', async () => {
  const barcode = SAMPLE_BARCODES.granola;
  const { services } = await renderApp({
    records: {
      savedItems: [
        { kind: 'meal', id: 'almonds', isFavorite: false, barcode, ...getDemoFood('almonds', 'en') },
      ],
    },
  });

  await scanBarcode(services, barcode);

  expect(await screen.findByRole('heading', { name: 'Almonds' })).toBeOnTheScreen();
  expect(services.productDatabase.requestedBarcodes).toEqual([]);
});

it('remembers the typed label of an unknown product', async () => {
  const { services, database } = await renderApp();
  await scanBarcode(services, SAMPLE_BARCODES.unknown);

  await fillField('Name', 'Oat bar');
  await fillField('Calories', '180');
  await fillField(/^These values are for/, '40');
  await pressButton('Remember and continue');

  await screen.findByRole('heading', { name: 'Oat bar' });
  expect(database.select().from(savedMeals).all()).toMatchObject([
    { name: 'Oat bar', kcal: 180, amountG: 40, barcode: SAMPLE_BARCODES.unknown },
  ]);
});

it('prefills the name of a product without nutrition facts', async () => {
  const { services } = await renderApp();

  await scanBarcode(services, SAMPLE_BARCODES.withoutNutrition);

  expect(await screen.findByDisplayValue('Sesame crackers')).toBeOnTheScreen();
});

it('finds the product on Retry after being offline', async () => {
  const { services } = await renderApp({ setUp: ({ services }) => services.network.setOnline(false) });
  await scanBarcode(services, SAMPLE_BARCODES.granola);
  await screen.findByText('You’re offline');
  await act(() => services.network.setOnline(true));

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Maple nut granola' })).toBeOnTheScreen();
});

it('returns to the camera when a lookup is cancelled', async () => {
  const { services } = await renderApp();
  services.productDatabase.setOutage('stalled');
  await scanBarcode(services, SAMPLE_BARCODES.granola);

  await pressButton('Cancel');

  expect(await screen.findByText('Hold the barcode inside the frame')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  async function openDeniedScanner() {
    const { services } = await renderApp();
    services.barcodeScanner.setCameraState('denied');
    await openScanner();
    await screen.findByText('Camera access is off');
    return services;
  }

  it('looks up a typed number', async () => {
    await openDeniedScanner();

    await fillField('Barcode number', SAMPLE_BARCODES.granola);
    await pressButton('Look up');

    expect(await screen.findByRole('heading', { name: 'Maple nut granola' })).toBeOnTheScreen();
  });

  it('rejects a number with a wrong check digit', async () => {
    await openDeniedScanner();

    await fillField('Barcode number', '2000000000016');
    await pressButton('Look up');

    expect(await screen.findByText(/^Check the number/)).toBeOnTheScreen();
  });

  it('starts the camera on return from granting access in Settings', async () => {
    const { barcodeScanner, device } = await openDeniedScanner();

    barcodeScanner.setCameraState('working');
    await act(() => device.enterForeground());

    expect(await screen.findByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });
});
