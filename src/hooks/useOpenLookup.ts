import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows a callsign on the Map tab. Close any open sheet before calling it. */
export function useOpenLookup(): (call: string) => void {
  const navigation = useNavigation();
  return (call) => navigation.navigate('Main', { screen: 'Map', params: { call } }, { pop: true });
}
