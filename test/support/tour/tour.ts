/** The moves of a walk through the app, which stops to look at each screen and sheet. */
import { expect, type Locator, type Page } from '@playwright/test';

import { button, buttonWith, closeSheet, goBack } from '../steps/common';

/** A button's name, or anything else to press. */
type Target = string | RegExp | Locator;
/** Wording, or anything else, that shows once a screen has loaded. */
type Sign = string | RegExp | Locator;

export interface Tour {
  page: Page;
  press(target: Target): Promise<void>;
  look(sign: Sign): Promise<void>;
  /** Presses, and looks at what that shows. */
  open(target: Target, sign: Sign): Promise<void>;
  /** Each opens, and comes back. */
  visitSheet(target: Target, sign: Sign): Promise<void>;
  visitScreen(target: Target, sign: Sign): Promise<void>;
  openTab(name: string, sign: Sign): Promise<void>;
}

export function startTour(
  page: Page,
  inspect: (name: string) => Promise<void>,
): Tour {
  const inFront = page.locator(':visible:not([aria-hidden=true] *)');

  function press(target: Target): Promise<void> {
    if (typeof target === 'string') {
      return press(button(page, target).last());
    }
    return target instanceof RegExp
      ? press(buttonWith(page, target).last())
      : target.click();
  }

  async function look(sign: Sign): Promise<void> {
    const isWording = typeof sign === 'string' || sign instanceof RegExp;
    const shown = isWording ? page.getByText(sign).and(inFront) : sign;
    await expect(shown.last()).toBeVisible();
    await inspect(String(sign));
  }

  async function open(target: Target, sign: Sign): Promise<void> {
    await press(target);
    await look(sign);
  }

  return {
    page,
    press,
    look,
    open,
    visitSheet: (target, sign) =>
      open(target, sign).then(() => closeSheet(page)),
    visitScreen: (target, sign) => open(target, sign).then(() => goBack(page)),
    openTab: (name, sign) => open(page.getByRole('tab', { name }), sign),
  };
}
