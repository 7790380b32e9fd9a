/** The real time, plus an offset that tests hand in to move between days. */
import { storageKeys } from './storageKeys';

export function now(): number {
  return Date.now() + Number(localStorage.getItem(storageKeys.clockOffset));
}
