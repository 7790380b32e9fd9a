/** A tap on a word's row opens it, or ticks it while the learner is selecting. */
import { useNavigation } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';

export interface Tickable {
  /** Missing unless the learner is selecting. */
  ticked?: boolean;
  onToggle: (word: Word) => void;
}

export function useWordPress({
  ticked,
  onToggle,
}: Tickable): (word: Word) => void {
  const navigation = useNavigation();
  return ticked === undefined
    ? ({ lemma, reading }) => navigation.navigate('Word', { lemma, reading })
    : onToggle;
}
