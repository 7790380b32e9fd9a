/** Tells text from binary data that has been read as text. */
import { halfPair } from '../text/clean';
import { ImportRefusal } from './refusal';

/** Binary data read as UTF-16 has few controls, but many private-use characters and half pairs. */
// eslint-disable-next-line no-control-regex
const debris = /[\0-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd-\uffff]/g;

const MOST_DEBRIS_SHARE = 0.03;
const STRAY_DEBRIS = 3;

export function refuseUnlessText(text: string): void {
  const sample = text.slice(0, 20_000);
  const found =
    sample.length - sample.replace(halfPair, '').replace(debris, '').length;
  if (found > Math.max(STRAY_DEBRIS, sample.length * MOST_DEBRIS_SHARE)) {
    throw new ImportRefusal('notText');
  }
}
