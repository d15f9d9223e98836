import { flattenObject, mapValues } from 'es-toolkit/object';
import { en } from './en/catalog';
import { ja } from './ja/catalog';

function listPlaceholdersByKey(catalog: object) {
  return mapValues(flattenObject(catalog), (text) => new Set(text.match(/{{\w+}}/g)));
}

it('uses the same placeholders in Japanese as in English', () => {
  expect(listPlaceholdersByKey(ja)).toEqual(listPlaceholdersByKey(en));
});
