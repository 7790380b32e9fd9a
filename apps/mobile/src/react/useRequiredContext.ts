/** Reads a context that has no sensible default. */
import { useContext, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A hook was used outside its provider');
  }
  return value;
}
