import { drizzle } from 'drizzle-orm/sql-js';
import type { ComponentType } from 'react';
import initSqlJs from 'sql.js';
import sqlJsUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createApp } from '../../src/create-app';
import { createI18n } from '../../src/i18n/create-i18n';
import { createScenarioServices } from '../scenarios/create-scenario-services';
import { SCENARIOS } from '../scenarios/scenario-groups';
import { addBrowserBehavior } from './add-browser-behavior';
import { BROWSER_CONTROLS } from './browser-controls';
import { createInstalledServices } from './installed-services';
import { performSteps } from './perform-steps';
import { renderPreviewShell } from './preview-shell';
import { simulateFontScale } from './simulate-font-scale';

/** Reads `scenario`, `language` and `fontScale` from the page's query string. */
export async function createPreviewApp(): Promise<ComponentType> {
  const query = new URLSearchParams(location.search);
  const scenarioName = query.get('scenario');
  const language = (query.get('language') ?? navigator.language).startsWith('ja') ? 'ja' : 'en';
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUrl });
  const options = {
    controls: BROWSER_CONTROLS,
    createEmptyDatabase: () => drizzle(new sqlJs.Database()),
    language,
  } as const;
  const services =
    scenarioName === null
      ? await createInstalledServices(sqlJs, options)
      : addBrowserBehavior(await createScenarioServices(scenarioName, options));

  renderPreviewShell(services.clock, language);
  simulateFontScale(Number(query.get('fontScale') ?? 1));
  void performSteps(SCENARIOS[scenarioName ?? '']?.listSteps?.(createI18n(language).t, language) ?? []);
  return createApp(services);
}
