// Runs under the phone's Babel preset, which rewrites the regular expressions that marked composes.
import { convertToPlainText, parseFormattedText } from './formatted-text';

it.each([
  ['Eat **more** fish', [{ text: 'Eat ' }, { text: 'more', isBold: true }, { text: ' fish' }]],
  ['**順調です。**次は塩分', [{ text: '順調です。', isBold: true }, { text: '次は塩分' }]],
  ['夜は**「鍋」**が最適', [{ text: '夜は' }, { text: '「鍋」', isBold: true }, { text: 'が最適' }]],
  ['**朝**と**夜**', [{ text: '朝', isBold: true }, { text: 'と' }, { text: '夜', isBold: true }]],
  ['## Salt', [{ text: 'Salt', isBold: true }]],
  ['[Guide](https://nutrition.example/a)', [{ text: 'Guide', url: 'https://nutrition.example/a' }]],
  ['[Guide](http://nutrition.example/a)', [{ text: 'Guide' }]],
  ['[Call](tel:0120)', [{ text: 'Call' }]],
  ['![Chart](https://nutrition.example/a.png)', [{ text: 'Chart' }]],
])('parses the spans of %s', (markdown, expectedSpans) => {
  expect(parseFormattedText(markdown)).toEqual([{ spans: expectedSpans, listDepth: 0 }]);
});

it('numbers list items from the list’s start and indents nested ones', () => {
  expect(parseFormattedText('2. Fish\n   - Salmon\n3. Tofu')).toEqual([
    { marker: '2.', listDepth: 1, spans: [{ text: 'Fish' }] },
    { marker: '•', listDepth: 2, spans: [{ text: 'Salmon' }] },
    { marker: '3.', listDepth: 1, spans: [{ text: 'Tofu' }] },
  ]);
});

it.each(['500~600 kcal and 20~30 g', 'Salt < 7.5 g & fat > 20%', '3 * 4 * 5', "It's <b>fine</b>"])(
  'leaves %s unchanged',
  (text) => {
    expect(convertToPlainText(text)).toBe(text);
  },
);

it('keeps list markers in plain text', () => {
  expect(convertToPlainText('**Ideas**\n\n- Fish\n- *Tofu*')).toBe('Ideas\n• Fish\n• Tofu');
});
