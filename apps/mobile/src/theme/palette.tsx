/** Gives code the current role colours, for the few places that a class cannot reach. */
import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { palettes, type Palette, type Scheme } from './tokens';

const SchemeContext = createContext<Scheme>('light');

interface Props {
  mode: Scheme | 'system';
  children: ReactNode;
}

export function PaletteProvider({ mode, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? system : mode;
  return (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
