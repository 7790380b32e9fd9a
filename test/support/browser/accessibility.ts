/** Checks what is on screen with axe. */
import { expect, type Page } from '@playwright/test';

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  const { AxeBuilder } = await import('@axe-core/playwright');
  const findFaults = async (): Promise<string[]> => {
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
      );
  };
  // Text that is still fading in has too little contrast, so look more than once.
  await expect.poll(findFaults, { intervals: [1_000, 5_000] }).toEqual([]);
}
