/**
 * Hands every component the same `t`. `useTranslation` runs a dozen hooks for each
 * caller, and a translation costs about as much as drawing its label, so both are done once.
 */
import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import { useTranslation } from 'react-i18next';
import { lru } from 'tiny-lru';

import { i18n } from './i18n';

const MOST_REMEMBERED = 1000;

const WordingContext = createContext<TFunction>(i18n.t);

function remembering(t: TFunction): TFunction {
  const said = lru<unknown>(MOST_REMEMBERED);
  return ((...args: Parameters<TFunction>) => {
    const key = JSON.stringify(args);
    if (!said.has(key)) {
      said.set(key, t(...args));
    }
    return said.get(key);
  }) as TFunction;
}

export function WordingProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const shared = useMemo(() => remembering(t), [t]);
  return <WordingContext value={shared}>{children}</WordingContext>;
}

export function useT(): TFunction {
  return useContext(WordingContext);
}
