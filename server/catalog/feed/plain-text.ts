import { compile } from 'html-to-text';

/** Most text has nothing to mend: only common Latin characters, single spaces and no markup. */
const UNUSUAL = /[^ -%'-;=-~¡-ſ’€]| {2}/;
const MARKUP = /<[a-z!/][^<>]*>|&#?\w+;/i;
const CDATA = /<!\[CDATA\[|\]\]>/g;
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;
const LONGEST_MARKUP = 50_000;
/** Shops escape text that their software then escapes again. */
const LAYERS_OF_ESCAPING = 3;

const headings = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const stripMarkup = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...[...headings, 'blockquote', 'tr', 'td', 'th'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** Text without markup, entities, control characters or blank lines. */
export function plainText(cell: string | undefined, longest: number): string {
  if (!cell) return '';
  if (cell.length <= longest && !UNUSUAL.test(cell)) return cell.trim();
  let text = cell.slice(0, LONGEST_MARKUP);
  for (let layer = 0; layer < LAYERS_OF_ESCAPING && MARKUP.test(text); layer++) {
    text = stripMarkup(text.replace(CDATA, ''));
  }
  text = text
    .replace(/\s{2,}|[\t\r]/g, (spaces) => (/[\r\n]/.test(spaces) ? '\n' : ' '))
    .normalize();
  if (text.length > longest) text = `${text.slice(0, longest - 1)}…`;
  return text.replace(UNPRINTABLE, '').trim();
}

export function plainLine(cell: string | undefined, longest: number): string {
  return plainText(cell, longest).replaceAll('\n', ' ');
}
