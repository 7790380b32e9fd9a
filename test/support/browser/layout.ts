/** Checks what is in front: that it fits the phone's width, and can be pressed with a thumb. */
import { expect, type Page } from '@playwright/test';

/** Runs inside the page. */
function findFaults(): string[] {
  const THUMB = 44;
  const controls =
    'input:not([role=switch]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=slider]';
  const front =
    document.querySelector('[role=dialog]:not([aria-hidden=true])') ??
    document.body;

  function isClippedOnPurpose({ parentElement: parent }: Element): boolean {
    if (!parent) {
      return false;
    }
    const { overflowX, overflowY, textOverflow } = getComputedStyle(parent);
    const scrollsSideways = overflowX === 'auto' && overflowY === 'hidden';
    return (
      scrollsSideways ||
      textOverflow === 'ellipsis' ||
      isClippedOnPurpose(parent)
    );
  }

  return [...front.querySelectorAll('*')].flatMap(element => {
    const { left, right, width, height } = element.getBoundingClientRect();
    if (width === 0 || element.closest('[aria-hidden=true]')) {
      return [];
    }
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    if ((left < -1 || right > innerWidth + 1) && !isClippedOnPurpose(element)) {
      return `“${name}” runs off the screen`;
    }
    const isControl =
      element.matches(controls) &&
      !element.closest('[data-testid=running-text]');
    return isControl && Math.round(Math.min(width, height)) < THUMB
      ? `“${name}” is only ${width} by ${height}`
      : [];
  });
}

/** Words in running text are as large as their type, and the system's switch has a margin that a browser lacks. */
export function expectSoundLayout(page: Page): Promise<void> {
  return expect.poll(() => page.evaluate(findFaults)).toEqual([]);
}

/** A toast lets touches through, so it is made touchable to see whether anything covers it. */
export async function expectToastInFront(page: Page): Promise<void> {
  const inFront = await page
    .getByRole('status')
    .last()
    .evaluate(toast => {
      toast.style.setProperty('pointer-events', 'auto', 'important');
      const { left, top, width, height } = toast.getBoundingClientRect();
      return toast.contains(
        document.elementFromPoint(left + width / 2, top + height / 2),
      );
    });
  expect(inFront).toBe(true);
}
