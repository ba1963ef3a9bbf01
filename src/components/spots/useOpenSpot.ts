import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../../components';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useServices } from '../../hooks/useServices';
import type { Spot } from '../../services/spots/Spot';
import { findDigitalMode, tuneToSpot } from '../../services/spots/tuneToSpot';
import { describeOutOfCoverage } from '../format';

function getOperateTabName(spot: Spot): 'Controls' | 'Digital' | 'CW' | 'RTTY' {
  if (spot.mode === 'CW' || spot.mode === 'RTTY') return spot.mode;
  return findDigitalMode(spot) ? 'Digital' : 'Controls';
}

/** Returns a function that tunes to a spot, or shows it on the map when no radio can. */
export function useOpenSpot(): (spot: Spot) => void {
  const services = useServices();
  const navigation = useNavigation();
  const openLookup = useOpenLookup();
  const showToast = useToast();
  return (spot) => {
    const outcome = tuneToSpot(services, spot);
    if (outcome === 'tuned') {
      const params = { screen: getOperateTabName(spot) };
      navigation.navigate(
        'Main',
        { screen: 'Radio', params: { screen: 'Operate', initial: false, params } },
        { pop: true },
      );
      return;
    }
    openLookup(spot.call);
    const { model } = services.connection;
    if (outcome === 'outOfCoverage' && model) {
      showToast(describeOutOfCoverage(model, spot.freqHz), 'warning');
    }
  };
}
