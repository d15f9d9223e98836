import { sourcesSchema, type Source } from '@calorie-balance/contracts/ai-request';
import { uniqBy } from 'es-toolkit';

const MAX_SOURCE_COUNT = 5;

/** Keeps the first distinct https pages. One invalid source would make the app reject the whole response. */
export function selectSources(pages: { url: string; title?: string | null }[]): Source[] {
  const sources = pages
    .filter(({ url }) => URL.canParse(url))
    .map(({ url, title }) => {
      const { href, hostname } = new URL(url);
      return { url: href, title: title?.trim() || hostname };
    })
    .filter((source) => !sourcesSchema.validate([source]).error);
  return uniqBy(sources, ({ url }) => url).slice(0, MAX_SOURCE_COUNT);
}
