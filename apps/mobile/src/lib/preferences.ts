/** How the learner likes the app to look on this device. */
import { z } from 'zod';

export const themeModes = ['system', 'light', 'dark'] as const;
export const furiganaModes = ['notKnown', 'all', 'none'] as const;
export const librarySorts = ['recent', 'comprehension'] as const;
export const textSizes = [16, 18, 20, 22, 24, 27, 30] as const;

export const preferencesSchema = z.object({
  theme: z.enum(themeModes).catch('system'),
  furigana: z.enum(furiganaModes).catch('notKnown'),
  librarySort: z.enum(librarySorts).catch('recent'),
  textSize: z.coerce.number().pipe(z.literal(textSizes)).catch(20),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type FuriganaMode = Preferences['furigana'];
