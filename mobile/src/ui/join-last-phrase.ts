/** Invisible, and forbids a line break between its neighbors. */
export const WORD_JOINER = '\u2060';

/** Shorter text is a label that fits on one line. */
const MIN_TEXT_LENGTH = 9;
const MAX_PHRASE_LENGTH = 9;
/** The length of endings such as "ありません", which is kept together where the phrase is too long. */
const ENDING_LENGTH = 5;

/** A word in kanji or in katakana, its honorific prefix and hiragana ending, and any final punctuation. */
const LAST_PHRASE_PATTERN = /(?:[おご]?[一-鿿]+[ぁ-ん]*|[ァ-ヶー]+[ぁ-ん]*|[ぁ-ん]+)[。？]?$/;

/**
 * Keeps the last phrase of Japanese text on one line. Japanese wraps between any two characters, which
 * often leaves a last line such as "す。". Other text is returned unchanged.
 */
export function joinLastPhrase(text: string): string {
  if (text.length < MIN_TEXT_LENGTH) return text;
  const [phrase] = LAST_PHRASE_PATTERN.exec(text.slice(-MAX_PHRASE_LENGTH - 1)) ?? [];
  if (phrase === undefined) return text;
  const joinedLength = phrase.length > MAX_PHRASE_LENGTH ? ENDING_LENGTH : phrase.length;
  return text.slice(0, -joinedLength) + [...text.slice(-joinedLength)].join(WORD_JOINER);
}
