import { useFtxOperator } from '../../hooks/useDigital';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

/** In a short window the QSO card replaces the mode and band controls, so that decodes stay visible. */
export function useHasTuningControls(): boolean {
  const isShort = useIsShortWindow();
  const hasQsoCard = useFtxOperator((state) => state.sequence !== undefined);
  return !(isShort && hasQsoCard);
}
