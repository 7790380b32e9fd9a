/** The services that the entry point handed in. */
import { createContext } from 'react';

import { useRequiredContext } from '../react/useRequiredContext';
import type { Services } from '../services/services';

export const ServicesProvider = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesProvider);
}
