import { createContext, useContext } from 'react';
import type { Services } from '../services/createServices';

export const ServicesContext = createContext<Services | undefined>(undefined);

/** Gives access to the services' actions. State comes from the other hooks, which subscribe. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext');
  return services;
}
