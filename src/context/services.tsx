import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Services } from '@/types/services';

export type { Services };

const ServicesContext = createContext<Services | null>(null);

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** Returns the device services that the entry point passed to `App`. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
