import { type ReactNode, useEffect, useMemo } from 'react';
import { useEpochMs } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import { useSpots } from '../../hooks/useSpots';
import { getLocatorCenter } from '../../services/geo/locator';
import type { LookupResult } from '../../services/lookup/Lookup';
import type { Viewport } from '../../services/map/Globe';
import { createGreatCirclePath, getSubsolarPoint } from '../../services/map/mapGeometry';
import { toUnitVector } from '../../services/map/projection';
import { createSpotMarkers } from '../../services/map/spotMarkers';
import { GlobeCanvas } from './GlobeCanvas';
import { addControlsInset, MapControls } from './MapControls';

const SUN_UPDATE_INTERVAL_MS = 60_000;

interface StationMapProps {
  viewport: Viewport;
  result: LookupResult | undefined;
  onSelectCall: (call: string) => void;
}

/** The globe with the own station, the station of result and the recent spots. */
export function StationMap({ viewport, result, onSelectCall }: StationMapProps): ReactNode {
  const { globe } = useServices();
  const { locator } = useStation();
  const spots = useSpots();
  const nowMs = useEpochMs(SUN_UPDATE_INTERVAL_MS);
  const ownPosition = useMemo(() => getLocatorCenter(locator), [locator]);
  const { call = '', position } = result ?? {};

  const scene = useMemo(
    () => ({
      sun: toUnitVector(getSubsolarPoint(nowMs)),
      spotMarkers: createSpotMarkers(spots.filter((spot) => spot.call !== call)),
      path: ownPosition && position ? createGreatCirclePath(ownPosition, position) : [],
      ownStation: ownPosition && { label: locator, vector: toUnitVector(ownPosition) },
      target: position && { label: call, vector: toUnitVector(position) },
    }),
    [call, locator, nowMs, ownPosition, position, spots],
  );
  useEffect(() => {
    globe.setViewport(addControlsInset(viewport));
    globe.showStations(ownPosition, position);
  }, [globe, viewport, ownPosition, position]);

  return (
    <>
      <GlobeCanvas scene={scene} onSelectCall={onSelectCall} />
      <MapControls
        viewport={viewport}
        onZoom={(factor) => globe.zoomBy(factor)}
        onRecenter={() => globe.showStations(ownPosition, position)}
      />
    </>
  );
}
