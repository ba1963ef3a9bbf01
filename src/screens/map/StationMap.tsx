import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, IconButton, Row, SPACING } from '../../../components';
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

const SUN_UPDATE_INTERVAL_MS = 60_000;

interface StationMapProps {
  viewport: Viewport;
  result: LookupResult | undefined;
  onSelectCall: (call: string) => void;
}

/** The globe with the own station, the station of result and the recent spots. */
export function StationMap({ viewport, result, onSelectCall }: StationMapProps): ReactNode {
  const styles = useStyles();
  const { globe } = useServices();
  const { locator } = useStation();
  const safeArea = useSafeAreaInsets();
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
    globe.setViewport(viewport);
    globe.showStations(ownPosition, position);
  }, [globe, viewport, ownPosition, position]);

  const controlsPosition = {
    right: safeArea.right + SPACING.sm,
    bottom: viewport.insets.bottom + SPACING.sm,
  };
  return (
    <>
      <GlobeCanvas scene={scene} onSelectCall={onSelectCall} />
      <Row gap="xs" style={[styles.controls, controlsPosition]}>
        <IconButton
          style={styles.button}
          label="Zoom out"
          icon={Minus}
          onPress={() => globe.zoomBy(0.5)}
        />
        <IconButton
          style={styles.button}
          label="Zoom in"
          icon={Plus}
          onPress={() => globe.zoomBy(2)}
        />
        <IconButton
          style={styles.button}
          label="Recentre the map"
          icon={LocateFixed}
          onPress={() => globe.showStations(ownPosition, position)}
        />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  controls: { position: 'absolute' },
  button: { borderWidth: 1, borderColor: colors.border },
}));
