import { createContext, use } from 'react';

import type { Services } from '@/lib/ports';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('No entry point has handed in the services');
  return services;
}
