import { expect, it } from 'vitest';
import { selectSources } from './sources';

it.each(['http://example.com/', 'javascript:alert(1)', 'not a URL'])('drops %s', (url) => {
  expect(selectSources([{ url, title: 'Page' }])).toEqual([]);
});

it('percent-encodes a Japanese path', () => {
  expect(selectSources([{ url: 'https://example.com/米', title: '米' }])).toEqual([
    { url: 'https://example.com/%E7%B1%B3', title: '米' },
  ]);
});

it('keeps the first five distinct pages', () => {
  const pages = [...'aabcdef'].map((name) => ({ url: `https://example.com/${name}`, title: name }));

  expect(selectSources(pages).map(({ title }) => title)).toEqual(['a', 'b', 'c', 'd', 'e']);
});
