import { lightFormat } from 'date-fns/lightFormat';
import type { Language } from '../../src/domain/settings';
import type { Clock } from '../../src/services/clock';
import { SCENARIO_GROUPS } from '../scenarios/scenario-groups';

/** Links to the current page with one query parameter changed, or removed if `value` is null. */
function createLink(text: string, parameterName: string, value: string | null): HTMLAnchorElement {
  const query = new URLSearchParams(location.search);
  const ariaCurrent = String(query.get(parameterName) === value);
  if (value === null) query.delete(parameterName);
  else query.set(parameterName, value);
  return Object.assign(document.createElement('a'), { textContent: text, href: `?${query}`, ariaCurrent });
}

function createSection(title: string, links: HTMLAnchorElement[]): HTMLElement[] {
  return [Object.assign(document.createElement('h2'), { textContent: title }), ...links];
}

/** Fills in the status bar and the scenario list of public/index.html. */
export function renderPreviewShell(clock: Clock, language: Language): void {
  const showTime = (): void =>
    document.querySelector('#status-bar')?.setAttribute('data-time', lightFormat(clock.getNow(), 'H:mm'));
  showTime();
  clock.subscribeToMinutes(showTime);

  document.documentElement.lang = language;
  document.querySelector('#scenarios')?.replaceChildren(
    ...createSection('Display', [
      createLink('English', 'language', 'en'),
      createLink('日本語', 'language', 'ja'),
      createLink('100% text', 'fontScale', null),
      createLink('200% text', 'fontScale', '2'),
    ]),
    ...createSection('No scenario', [createLink('your own records', 'scenario', null)]),
    ...Object.entries(SCENARIO_GROUPS).flatMap(([title, scenarios]) =>
      createSection(
        title,
        Object.keys(scenarios).map((name) => createLink(name, 'scenario', name)),
      ),
    ),
  );
}
