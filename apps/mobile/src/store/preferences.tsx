/** The learner's preferences, kept in the device's settings. */
import {
  createContext,
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';

import type { SettingsStore } from '../device/storage';
import { preferencesSchema, type Preferences } from '../lib/preferences';
import { useRequiredContext } from '../react/useRequiredContext';
import { useServices } from './services';

type Prefer = <K extends keyof Preferences>(
  name: K,
  value: Preferences[K],
) => void;

const PreferencesContext = createContext<readonly [Preferences, Prefer] | null>(
  null,
);

function load(settings: SettingsStore): Preferences {
  const stored = Object.keys(preferencesSchema.shape).map(name => [
    name,
    settings.get(`preferences.${name}`),
  ]);
  return preferencesSchema.parse(Object.fromEntries(stored));
}

export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { device } = useServices();
  const [preferences, setPreferences] = useState(() => load(device.settings));

  const prefer = useCallback<Prefer>(
    (name, value) => {
      device.settings.set(`preferences.${name}`, String(value));
      setPreferences(current => ({ ...current, [name]: value }));
    },
    [device],
  );

  useLayoutEffect(() => {
    device.setAppearance(preferences.theme);
  }, [device, preferences.theme]);

  const value = useMemo(
    () => [preferences, prefer] as const,
    [preferences, prefer],
  );
  return <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): readonly [Preferences, Prefer] {
  return useRequiredContext(PreferencesContext);
}
