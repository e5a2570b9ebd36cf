const ACCENTS = /[\u0300-\u036f]/g;

/** Text as it is compared: without case, accents, ligatures or typographic apostrophes. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('æ', 'ae')
    .replaceAll('’', "'");
}
