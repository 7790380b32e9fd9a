/** Every screen and sheet, full and with long names, on the smallest phone and the largest. */
import { expectSoundLayout } from '../support/browser/layout';
import { expectAccessible, testWithModel as test } from '../support/fixtures';
import { fullLibrary } from '../support/tour/fullLibrary';
import {
  chat,
  headStart,
  notebook,
  settings,
  study,
} from '../support/tour/tabs';
import { library, reading, training } from '../support/tour/texts';
import { startTour } from '../support/tour/tour';

const legs = [
  library,
  reading,
  training,
  study,
  headStart,
  notebook,
  chat,
  settings,
];

const phones = {
  'a small, light phone with reduced motion': {
    viewport: { width: 320, height: 568 },
    colorScheme: 'light',
    contextOptions: { reducedMotion: 'reduce' },
  },
  'a large, dark phone': {
    viewport: { width: 430, height: 932 },
    colorScheme: 'dark',
  },
} as const;

for (const [phone, options] of Object.entries(phones)) {
  test.describe(phone, () => {
    test.use(options);

    test('every screen is accessible, fits, and suits a thumb', async ({
      account,
      openDevice,
    }) => {
      test.slow();
      await account.push(fullLibrary());
      const page = await openDevice(account);
      const tour = startTour(page, name =>
        test.step(name, async () => {
          await expectSoundLayout(page);
          await expectAccessible(page);
        }),
      );

      for (const leg of legs) {
        await test.step(leg.name, () => leg(tour));
      }
    });
  });
}
