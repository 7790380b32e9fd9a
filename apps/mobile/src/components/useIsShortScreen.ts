/** Tells when a phone is so short that a crowded screen should be set more tightly. */
import { useWindowDimensions } from 'react-native';

const SHORT = 700;

/** Large system text leaves as little room as a small phone does. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT;
}
