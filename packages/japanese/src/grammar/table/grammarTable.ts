/** Every pattern. Where two fit the same characters the earlier wins, so the particular comes before the general. */
import type { Pattern } from '../steps';
import { afterStem } from './afterStem';
import { afterTe } from './afterTe';
import { caseParticles } from './caseParticles';
import { compoundParticles } from './compoundParticles';
import { conditions } from './conditions';
import { conjugations } from './conjugations';
import { degree } from './degree';
import { duties } from './duties';
import { guesses } from './guesses';
import { honorifics } from './honorifics';
import { intentions } from './intentions';
import { reasons } from './reasons';
import { sentenceEnders } from './sentenceEnders';
import { statements } from './statements';
import { time } from './time';

export const grammarTable: readonly Pattern[] = [
  ...duties,
  ...afterTe,
  ...honorifics,
  ...afterStem,
  ...intentions,
  ...time,
  ...conditions,
  ...reasons,
  ...guesses,
  ...compoundParticles,
  ...statements,
  ...degree,
  ...sentenceEnders,
  ...conjugations,
  ...caseParticles,
];
