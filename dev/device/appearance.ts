/** Stands in for the phone's appearance setting with the `dark` class that the styles look for. */
import type { Device } from '../../apps/mobile/src/device/device';

const systemIsDark = matchMedia('(prefers-color-scheme: dark)');

export const setAppearance: Device['setAppearance'] = mode => {
  const apply = (): void => {
    const dark = mode === 'system' ? systemIsDark.matches : mode === 'dark';
    document.documentElement.classList.toggle('dark', dark);
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  };
  systemIsDark.onchange = apply;
  apply();
};
