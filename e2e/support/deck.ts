import { expect, type Page } from '@playwright/test';

export const topCard = (page: Page) => page.getByTestId('top-card');

export const labelOnTop = async (page: Page) =>
  String(await topCard(page).getAttribute('aria-label'));

/** Presses the top card, and moves it by that many points without letting go. */
export async function hold(page: Page, right: number, down: number) {
  await topCard(page).hover();
  const box = await topCard(page).boundingBox();
  if (!box) throw new Error('No card is on top');
  await page.mouse.down();
  const [x, y] = [box.x + box.width / 2 + right, box.y + box.height / 2 + down];
  await page.mouse.move(x, y, { steps: 8 });
}

/** The words of the card that the eye sees in the middle of the stack, whatever the labels say. */
export const wordsInSight = (page: Page) =>
  topCard(page).evaluate((top) => {
    const { left } = top.getBoundingClientRect();
    const atRest = [...top.parentElement.querySelectorAll(':scope > [role=button]')].filter(
      ({ firstElementChild: face }) =>
        getComputedStyle(face).opacity === '1' &&
        Math.abs(face.getBoundingClientRect().left - left) < 1,
    );
    const layerOf = (card: Element) => Number(getComputedStyle(card).zIndex);
    return atRest.sort((one, other) => layerOf(other) - layerOf(one))[0]?.textContent;
  });

const directions = { left: [-160, 0], right: [160, 0], up: [0, -180] } as const;

/** Drags the top card out of the deck, and gives the label that it had. */
export async function swipe(page: Page, direction: keyof typeof directions) {
  const label = await labelOnTop(page);
  const [right, down] = directions[direction];
  await hold(page, right, down);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: label, exact: true })).toBeHidden();
  return label;
}
