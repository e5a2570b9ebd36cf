import { readdirSync, readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

const dutch = new URL('../../mobile/locales/nl/', import.meta.url);
const dutchWords = readdirSync(dutch)
  .map((file) => readFileSync(new URL(file, dutch), 'utf8'))
  .join(' ');

/**
 * Runs in the page. An ellipsis is meant, so it passes. The app's own words must also stay whole,
 * while a catalog's, a user's or a mail address can be of any length.
 */
function findClippedText(ownWords: string): string[] {
  const slack = 2;
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  function splitWord(text: Text) {
    return [...text.data.matchAll(/\p{L}+/gu)].find(({ 0: word, index }) => {
      if (word.length < 4 || !new RegExp(`\\b${word}\\b`).test(ownWords)) return false;
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set([...range.getClientRects()].map(({ y }) => y)).size > 1;
    })?.[0];
  }

  function fault(text: Text) {
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    if (ink.width === 0) return;
    const free = { x: false, y: false };
    for (let box = text.parentElement; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (style.opacity === '0' || box.inert) return;
      if (style.textOverflow === 'ellipsis') return;
      free.x ||= /auto|scroll/.test(style.overflowX);
      free.y ||= /auto|scroll/.test(style.overflowY);
      if (style.overflow === 'visible' && !box.matches('[role=button], [role=tab]')) continue;
      const edge = box.getBoundingClientRect();
      // A font's box is taller than its letters.
      const leading = Math.min(ink.height, range.getClientRects()[0].height) / 4;
      if (!free.x && (ink.left < edge.left - slack || ink.right > edge.right + slack))
        return 'cut at the side';
      if (!free.y && (ink.top < edge.top - leading || ink.bottom > edge.bottom + leading))
        return 'cut at the top or bottom';
    }
    const word = text.data.includes('@') ? undefined : splitWord(text);
    return word && `"${word}" is split`;
  }

  const faults: string[] = [];
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const found = /[\p{L}\d]/u.test(text.data) && fault(text);
    if (found) faults.push(`${found}: ${text.data}`);
  }
  return faults;
}

export async function expectNothingClipped(page: Page) {
  expect.soft(await page.evaluate(findClippedText, dutchWords)).toEqual([]);
}

/** As the browser's own font size setting does. */
export async function doubleTextSize(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}
