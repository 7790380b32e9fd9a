/** The words that are ticked. They stay so through searches and changes of filter. */
import { useFocusEffect } from '@react-navigation/native';
import type { Word } from '@surayomi/japanese';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { wordName } from '../../lib/ids';

export interface Selection {
  /** By `wordName`. Null unless the learner is selecting. */
  ticked: ReadonlyMap<string, Word> | null;
  toggle(word: Word): void;
  /** Adds to those already ticked. */
  select(words: readonly Word[]): void;
  end(): void;
}

export function useSelection(): Selection {
  const [ticked, setTicked] = useState<Selection['ticked']>(null);
  const selecting = ticked !== null;

  const toggle = useCallback((word: Word) => {
    setTicked(before => {
      const after = new Map(before);
      return after.delete(wordName(word))
        ? after
        : after.set(wordName(word), word);
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (selecting && Platform.OS === 'android') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          setTicked(null);
          return true;
        });
        return () => back.remove();
      }
    }, [selecting]),
  );

  return {
    ticked,
    toggle,
    select: words =>
      setTicked(
        before =>
          new Map([
            ...(before ?? []),
            ...words.map(word => [wordName(word), word] as const),
          ]),
      ),
    end: () => setTicked(null),
  };
}
