import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  Row,
  SPACING,
  Spinner,
  Tag,
  Text,
  Touchable,
  useDisclosure,
} from '../../../components';
import { Callsign } from '../../components/Callsign';
import { formatDistance } from '../../components/formatDistance';
import { LookupAccountSheet } from '../../components/LookupAccountSheet';
import { useOpenSpot } from '../../components/spots/useOpenSpot';
import { useConnection } from '../../hooks/useConnection';
import { useCallHistory } from '../../hooks/useLogQuery';
import { useLookupAccount } from '../../hooks/useLookup';
import { useServices } from '../../hooks/useServices';
import { useSettings, useStation } from '../../hooks/useSettings';
import { useSpots } from '../../hooks/useSpots';
import {
  getDistanceKm,
  getHeadingDegrees,
  getLongPathHeadingDegrees,
} from '../../services/geo/greatCircle';
import { getLocatorCenter } from '../../services/geo/locator';
import type { LookupResult } from '../../services/lookup/Lookup';
import { LocatorPrompt } from './LocatorPrompt';
import { describeHistory, describeStation, getResultTag, getSignInLabel } from './lookupMessages';

export function StationCard({
  result,
  isFetching,
}: {
  result: LookupResult;
  isFetching: boolean;
}): ReactNode {
  const { quickLog } = useServices();
  const { call, record } = result;
  const history = useCallHistory(call);
  const accountSheet = useDisclosure();
  const signInLabel = getSignInLabel(result, useLookupAccount().callbookName);
  const openQuickLog = (): void =>
    quickLog.open({ call, name: record?.name, grid: record?.grid, state: record?.state });

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Callsign call={call} role="heading" variant="heading" />
          {isFetching ? <Spinner /> : <Tag {...getResultTag(result)} />}
        </Row>
        <Text color="textSecondary" numberOfLines={2}>
          {describeStation(result)}
        </Text>
        {signInLabel && !isFetching && (
          <Touchable label={signInLabel} hitSlop={SPACING.md} onPress={accountSheet.open}>
            <Text weight="medium" color="accent">
              {signInLabel}
            </Text>
          </Touchable>
        )}
      </Column>
      <PathFigures result={result} />
      <Divider />
      <Row>
        <Text variant="caption" color="textSecondary" style={styles.history}>
          {history && describeHistory(history)}
        </Text>
        <TuneButton call={call} />
        <Button label="Log QSO" isCompact onPress={openQuickLog} />
      </Row>
      {accountSheet.isOpen && <LookupAccountSheet onClose={accountSheet.close} />}
    </Card>
  );
}

/** Offered while call is spotted and a radio is connected. */
function TuneButton({ call }: { call: string }): ReactNode {
  const openSpot = useOpenSpot();
  const isConnected = useConnection(({ link }) => link === 'connected');
  const spot = useSpots().find((candidate) => candidate.call === call);
  if (!spot || !isConnected) return null;
  return <Button label="Tune" variant="secondary" isCompact onPress={() => openSpot(spot)} />;
}

function PathFigures({ result }: { result: LookupResult }): ReactNode {
  const { record, position, isPositionApproximate } = result;
  const { units } = useSettings();
  const ownPosition = getLocatorCenter(useStation().locator);
  if (!position) return null;
  const gridFigure = record?.grid ? <Figure label="Grid" value={record.grid} /> : null;
  if (!ownPosition) {
    return (
      <>
        {gridFigure}
        <LocatorPrompt buttonVariant="secondary" />
      </>
    );
  }
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <Figure label="Heading" value={`${getHeadingDegrees(ownPosition, position)}°`} />
        <Figure label="Long path" value={`${getLongPathHeadingDegrees(ownPosition, position)}°`} />
        <Figure
          label="Distance"
          value={formatDistance(getDistanceKm(ownPosition, position), units)}
        />
        {gridFigure}
      </Row>
      {isPositionApproximate && (
        <Text variant="label" color="textSecondary">
          Measured to the centre of the country.
        </Text>
      )}
    </Column>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap="none" accessible aria-label={`${label}: ${value}`}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ history: { flex: 1 } });
