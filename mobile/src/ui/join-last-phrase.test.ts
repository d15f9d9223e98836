import { joinLastPhrase, WORD_JOINER } from './join-last-phrase';

it.each([
  ['サーバーで問題が発生しました', 'サーバーで問題が発+生+し+ま+し+た'],
  ['両方の期間の記録が必要です。', '両方の期間の記録が必+要+で+す+。'],
  ['体重をもとにお答えします。', '体重をもとにお+答+え+し+ま+す+。'],
  ['インポートとエクスポート', 'インポートとエ+ク+ス+ポ+ー+ト'],
  ['バックアップはまだありません', 'バックアップはまだあ+り+ま+せ+ん'],
])('joins the last phrase of %s', (text, expectedText) => {
  expect(joinLastPhrase(text).replaceAll(WORD_JOINER, '+')).toBe(expectedText);
});

it.each(['Nothing has been changed', 'タイムライン', '目標 1,900 kcal', 'きょうのおやつはケーキ🍰'])(
  'does not change %s',
  (text) => {
    expect(joinLastPhrase(text)).toBe(text);
  },
);
