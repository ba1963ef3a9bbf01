import { loadCountryFile } from '../services/lookup/countries';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';

/** Loads the country file while a radio is connecting, before there is audio for it to delay. */
export function useCountryFilePreload(): void {
  useSubscription(useServices().connection.store.subscribe, ({ link }) => {
    if (link === 'connecting') loadCountryFile();
  });
}
