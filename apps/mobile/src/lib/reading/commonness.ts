/** Says how common a word is in round figures. */
const BANDS = [100, 500, 1000, 2000, 3000, 5000, 10_000, 20_000];

/** The smallest band of commonest words that holds `rank`, or null for a rare word. */
export function frequencyBand(rank: number | null): number | null {
  return BANDS.find(band => rank !== null && rank <= band) ?? null;
}
