import { createScriptedBilling } from './fake-billing';
import { renderApp } from './render-app';
import { pressButton } from './user-actions';

/** Renders the app with the scripted store and opens Settings, whose plan card shows the plan. */
export async function renderSettingsWithStore() {
  const app = await renderApp();
  const billing = createScriptedBilling(app.services);
  app.services.billing = billing;
  await app.relaunchApp();
  await pressButton('Settings');
  return { ...app, billing };
}

/** Starts at Settings and returns to it. */
export async function startTrial() {
  await pressButton('See Plus');
  await pressButton('Try 14 days free');
  await pressButton('Done');
}
