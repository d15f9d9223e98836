const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Removes differences of letter case, character width, and hiragana against katakana. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(KATAKANA_PATTERN, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .trim();
}
