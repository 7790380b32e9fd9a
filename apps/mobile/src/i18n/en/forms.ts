/** What each conjugation is called. */
import type { FormName } from '@surayomi/japanese';

export const forms: Record<FormName, string> = {};
