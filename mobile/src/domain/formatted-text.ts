import { Marked, type MarkedToken, type Token, type TokenizerExtension } from 'marked';

export interface TextSpan {
  text: string;
  isBold?: boolean;
  /** Always an https URL. */
  url?: string;
}

/** A paragraph or a list item. */
export interface TextBlock {
  spans: TextSpan[];
  /** A list item's bullet or number. */
  marker?: string;
  listDepth: number;
}

// CommonMark does not close bold text between punctuation and a letter, as in "**重要です。**次に".
const UNSPACED_BOLD_EXTENSION: TokenizerExtension = {
  name: 'strong',
  level: 'inline',
  tokenizer(source) {
    const [raw, text] = /^\*\*([^\s*](?:.*?\S)??)\*\*/.exec(source) ?? [];
    return raw && text ? { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) } : undefined;
  },
};

// GitHub's syntax would strike through the text between two ranges such as "500~600".
const markdownParser = new Marked({ gfm: false, extensions: [UNSPACED_BOLD_EXTENSION] });

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\/\S+$/i.test(url);
}

function listSpans(tokens: Token[], style: Omit<TextSpan, 'text'> = {}): TextSpan[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'br') return { text: '\n' };
    if (token.type === 'strong' || token.type === 'heading')
      return listSpans(token.tokens, { ...style, isBold: true });
    if (token.type === 'link' && isHttpsUrl(token.href))
      return listSpans(token.tokens, { ...style, url: token.href });
    if ('tokens' in token && token.tokens) return listSpans(token.tokens, style);
    return 'text' in token ? { text: token.text, ...style } : [];
  });
}

function listBlocks(tokens: Token[], listDepth: number): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type !== 'list') {
      const spans = listSpans([token]);
      return spans.length > 0 ? { spans, listDepth } : [];
    }
    return token.items.flatMap((item, itemIndex) => {
      const marker = token.ordered ? `${Number(token.start) + itemIndex}.` : '•';
      return listBlocks(item.tokens, listDepth + 1).map((block, index) =>
        index === 0 ? { ...block, marker } : block,
      );
    });
  });
}

/** Keeps paragraphs, lists, bold text and https links. Any other Markdown becomes plain text. */
export function parseFormattedText(markdown: string): TextBlock[] {
  return listBlocks(markdownParser.lexer(markdown), 0);
}

export function convertToPlainText(markdown: string): string {
  const lines = parseFormattedText(markdown).map(({ marker, spans }) => {
    const line = spans.map(({ text }) => text).join('');
    return marker ? `${marker} ${line}` : line;
  });
  return lines.join('\n');
}
