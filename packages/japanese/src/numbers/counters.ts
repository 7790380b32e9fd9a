/** The sound changes where a number meets its counter: ろく and ほん make ろっぽん. */
import { semiVoiced, unvoiced, voiced } from '../text/script';

/** A number's last sound, the counters that change it, and what it becomes. */
const irregular: [sound: string, counters: RegExp, becomes: string][] = [
  ['よん', /^(時[間半]?|年[間生目代半前]?|円|人[前目]?)$/, 'よ'],
  ['よん', /^月$/, 'し'],
  ['なな', /^(時半?|月)$/, 'しち'],
  ['きゅう', /^(時[間半]?|月)$/, 'く'],
];
const voicedAfterN = /^[本匹杯軒階足]$/;

/** Gives the readings of the two when they are said together. `written` is the counter's spelling. */
export function countedReadings(
  number: string,
  counter: string,
  written: string,
): [number: string, counter: string] {
  for (const [sound, counters, becomes] of irregular) {
    if (number.endsWith(sound) && counters.test(written)) {
      return [number.slice(0, -sound.length) + becomes, counter];
    }
  }
  if (number.endsWith('よん') && counter.startsWith('にち')) {
    return [number.replace(/ん$/, 'っ'), counter.replace('にち', 'か')];
  }
  const plain =
    /^[ぱぴぷぺぽ]/.test(counter) || voicedAfterN.test(written)
      ? unvoiced(counter)
      : counter;
  const doubles =
    (/(いち|はち|じゅう)$/.test(number) &&
      /^[かきくけこさしすせそたちつてとはひふへほ]/.test(plain)) ||
    (/(ろく|ゃく)$/.test(number) && /^[かきくけこはひふへほ]/.test(plain));
  if (doubles) {
    return [number.slice(0, -1) + 'っ', semiVoiced(plain)];
  }
  if (!number.endsWith('ん')) {
    return [number, plain];
  }
  if (voicedAfterN.test(written)) {
    return [number, number.endsWith('よん') ? plain : voiced(plain)];
  }
  return [
    number,
    written.length === 1 || written === '分間' ? semiVoiced(plain) : plain,
  ];
}
