import { screen } from '@testing-library/react-native';
import { openAiEstimate, renderAppWithAi } from '../../../test/ai-actions';
import { fillField, pressButton } from '../../../test/user-actions';
import { mealEntries } from '../../database/schema';

it('shows the estimate of the typed name and the allowance left', async () => {
  await renderAppWithAi();

  await openAiEstimate('Beef bowl');

  expect(await screen.findByText('710 kcal')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5 left')).toBeOnTheScreen();
});

it('shows the change that a comment makes', async () => {
  await renderAppWithAi();
  await openAiEstimate('Beef bowl');

  await fillField('Comment', 'large size');
  await pressButton('Send the comment');

  expect(await screen.findByText('+195 after “large size”')).toBeOnTheScreen();
});

it('restores the earlier estimate without a request when the comment is removed', async () => {
  const { services } = await renderAppWithAi();
  await openAiEstimate('Beef bowl');
  await pressButton('Large size');

  await pressButton('Remove “Large size”');

  expect(await screen.findByText('710 kcal')).toBeOnTheScreen();
  expect(services.aiClient.sentRequests).toHaveLength(2);
});

it('saves an accepted estimate with its source and comment', async () => {
  const { database } = await renderAppWithAi();
  await openAiEstimate('Beef bowl');
  await pressButton('Large size');
  await screen.findByText('905 kcal');

  await pressButton('Use this estimate');
  await pressButton('Save');

  await screen.findByText('Beef bowl added');
  expect(database.select().from(mealEntries).all()).toMatchObject([
    { kcal: 905, proteinG: 31, fatG: 34, carbG: 119, saltG: 3.4, source: 'ai', aiComment: 'Large size' },
  ]);
});

it('shortens an accepted name to 60 characters', async () => {
  await renderAppWithAi();
  await openAiEstimate('x'.repeat(70));

  await pressButton('Use this estimate');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('x'.repeat(60));
});

it('blocks a description of more than 500 characters', async () => {
  await renderAppWithAi();
  await openAiEstimate();

  await fillField('What did you eat?', 'x'.repeat(501));

  expect(screen.getByText('Use 500 characters or fewer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
});

it('returns the same text to Add Entry a second time', async () => {
  await renderAppWithAi({ isOnline: false });
  await openAiEstimate('Ramen');
  await pressButton('Enter by hand');
  await fillField('Name', '');
  await pressButton('Estimate with AI');
  await fillField('What did you eat?', 'Ramen');

  await pressButton('Enter by hand');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ramen');
});

it('asks before an estimate is discarded', async () => {
  await renderAppWithAi();
  await openAiEstimate('Beef bowl');
  await screen.findByText('710 kcal');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('estimates a photo from the library and shows it', async () => {
  await renderAppWithAi();
  await openAiEstimate();

  await pressButton('Choose a photo');

  expect(await screen.findByText('710 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the meal')).toBeOnTheScreen();
});

it('stays on Add Entry when the camera is cancelled', async () => {
  await renderAppWithAi({ photoResult: { status: 'cancelled' } });
  await pressButton('Add entry');

  await pressButton('Take a photo');

  expect(screen.queryByText('AI estimate')).not.toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  const { services } = await renderAppWithAi({ photoResult: { status: 'failed', reason: 'cameraDenied' } });
  await pressButton('Add entry');
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  expect(services.device.openedUrls).toEqual(['app-settings:']);
});

it('recovers the photo and the text after the app restarts during a pick', async () => {
  const { services, relaunchApp } = await renderAppWithAi();
  services.photoPicker.interruptNextPick();
  await pressButton('Add entry');
  await fillField('Name', 'Miso ramen');
  await pressButton('Take a photo');

  await relaunchApp();

  expect(await screen.findByRole('heading', { name: 'Miso ramen' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the meal')).toBeOnTheScreen();
});
