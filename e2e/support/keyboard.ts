import { expect, type Page } from '@playwright/test';

const MOST_STOPS = 80;

/** Runs in the page, after each Tab. Says what is wrong with the focus, or that it came round. */
function inspectFocus() {
  const focused = document.activeElement as HTMLElement;
  if (focused === document.body) return {};
  if (focused.dataset.reached) return { cameRound: true };
  // The parts of a date field are one element that takes several Tabs.
  if (!focused.matches('[type=date]')) focused.dataset.reached = 'yes';

  const name = focused.ariaLabel ?? focused.outerHTML.slice(0, 120);
  const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
  const { outlineStyle, outlineWidth, opacity } = getComputedStyle(focused);
  const outlined = outlineStyle !== 'none' && outlineWidth !== '0px' && opacity !== '0';
  const field = focused.matches('select, [type=date]')
    ? focused.parentElement?.parentElement
    : focused.parentElement;
  const ringed = [field, ...(field?.querySelectorAll('div') ?? [])].some(
    (box) => box && getComputedStyle(box).boxShadow !== 'none',
  );
  const { top, bottom, left, right } = focused.getBoundingClientRect();

  if (sheet && !sheet.contains(focused)) return { fault: `outside the sheet: ${name}` };
  if (focused.closest('[aria-hidden=true]')) return { fault: `hidden: ${name}` };
  if (bottom <= 0 || top >= innerHeight || right <= 0 || left >= innerWidth)
    return { fault: `off the screen: ${name}` };
  return outlined || ringed ? {} : { fault: `shows no focus: ${name}` };
}

/** Runs in the page. Controls that Tab never came to. */
function findUnreached(): string[] {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const roles = '[role=button], [role=tab], [role=radio], [role=link], [role=switch]';
  const unreached = [...top.querySelectorAll<HTMLElement>(`${roles}, input, select, textarea`)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => !control.matches('[data-reached], [aria-disabled=true], [type=date]'));
  for (const control of document.querySelectorAll<HTMLElement>('[data-reached]'))
    delete control.dataset.reached;
  return unreached.map((control) => `never reached: ${control.ariaLabel}`);
}

/** Tabs all the way round the screen, or round the sheet that covers it. */
export async function expectKeyboardReachesAll(page: Page) {
  const faults: string[] = [];
  for (let stops = 0; stops < MOST_STOPS; stops++) {
    await page.keyboard.press('Tab');
    const { fault, cameRound } = await page.evaluate(inspectFocus);
    if (cameRound) break;
    if (fault) faults.push(fault);
  }
  expect.soft([...faults, ...(await page.evaluate(findUnreached))]).toEqual([]);
}
