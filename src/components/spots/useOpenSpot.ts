import { useToast } from '../../../components';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useOpenOperate } from '../../hooks/useOpenOperate';
import { useServices } from '../../hooks/useServices';
import type { Spot } from '../../services/spots/Spot';
import { tuneToSpot } from '../../services/spots/tuneToSpot';
import { describeOutOfCoverage } from '../format';

/** Returns a function that tunes to a spot, or shows it on the map when no radio can. */
export function useOpenSpot(): (spot: Spot) => void {
  const services = useServices();
  const openLookup = useOpenLookup();
  const openOperate = useOpenOperate();
  const showToast = useToast();
  return (spot) => {
    const { model } = services.connection;
    const outcome = tuneToSpot(services, spot);
    if (outcome === 'tuned') openOperate();
    else openLookup(spot.call);
    if (outcome === 'outOfCoverage' && model) {
      showToast(describeOutOfCoverage(model, spot.freqHz), 'warning');
    }
  };
}
