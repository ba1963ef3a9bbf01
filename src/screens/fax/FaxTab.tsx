import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  IconButton,
  Row,
  SPACING,
  Spinner,
  useDisclosure,
  useLayoutSize,
} from '../../../components';
import { useFax, useFaxImages } from '../../hooks/useFax';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { FAX_STATIONS, findFaxStation, getFaxDialHz } from '../../services/modes/fax/faxStations';
import { FaxAdjustSheet } from './FaxAdjustSheet';
import { FaxStationSheet } from './FaxStationSheet';
import { FaxStatus } from './FaxStatus';
import { LiveChart } from './LiveChart';

const MIN_HEIGHT_FOR_DETAIL = 300;

export function FaxTab(): ReactNode {
  const { faxReceiver, tuning } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const stationSheet = useDisclosure();
  const adjustSheet = useDisclosure();
  const station = useRadioState((state) => findFaxStation(state.frequencyHz));
  const imageCount = useFaxImages().length;

  useEffect(() => {
    faxReceiver.setVisible(isFocused);
    return () => faxReceiver.setVisible(false);
  }, [faxReceiver, isFocused]);

  if (!tuning.canTuneTo(getFaxDialHz(FAX_STATIONS[0].frequenciesKhz[0]))) {
    return (
      <EmptyState
        icon={CloudSun}
        title="Weather fax is on shortwave"
        message="This radio doesn’t cover the frequencies of the fax stations."
      >
        <Button
          label="Open gallery"
          variant="secondary"
          onPress={() => navigation.navigate('FaxGallery')}
        />
      </EmptyState>
    );
  }
  return (
    <Column isFlexible style={styles.tab}>
      <Row justify="space-between">
        <Chip
          label={`Fax station: ${station?.name ?? 'none'}`}
          text={station?.name ?? 'Stations'}
          trailingIcon={ChevronDown}
          isSelected={station !== undefined}
          onPress={stationSheet.open}
        />
        <Chip
          label="Gallery"
          text={imageCount > 0 ? `Gallery · ${imageCount}` : 'Gallery'}
          icon={Images}
          onPress={() => navigation.navigate('FaxGallery')}
        />
      </Row>
      <ChartArea isOnStation={station !== undefined} onChooseStation={stationSheet.open} />
      <Row>
        <StartStopButton isPrimary={station !== undefined} />
        <IconButton
          label="Speed and alignment"
          icon={SlidersHorizontal}
          shape="square"
          onPress={adjustSheet.open}
        />
      </Row>
      {stationSheet.isOpen && <FaxStationSheet onClose={stationSheet.close} />}
      {adjustSheet.isOpen && <FaxAdjustSheet onClose={adjustSheet.close} />}
    </Column>
  );
}

function ChartArea({
  isOnStation,
  onChooseStation,
}: {
  isOnStation: boolean;
  onChooseStation: () => void;
}): ReactNode {
  const phase = useFax((state) => state.phase);
  const hasChart = useFax((state) => state.chart !== undefined);
  const icon = useIsShortWindow() ? undefined : CloudSun;
  if (phase === 'phasing') {
    return (
      <EmptyState
        drawing={<Spinner color="accent" />}
        title="A chart is starting"
        message="Finding its speed and left edge. The picture follows within 30 seconds."
      />
    );
  }
  if (hasChart || phase === 'receiving') {
    return <ChartWithDetail />;
  }
  if (isOnStation) {
    return (
      <EmptyState
        icon={icon}
        title="Waiting for the next chart"
        message="It starts and stops by itself, also while you use other tabs. Start now to join a chart in progress."
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title="Receive a weather chart"
      message="Pick a station to tune the radio to it."
    >
      <Button label="Choose a station" onPress={onChooseStation} />
    </EmptyState>
  );
}

function ChartWithDetail(): ReactNode {
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <Column isFlexible onLayout={handleLayout}>
      <LiveChart />
      {height >= MIN_HEIGHT_FOR_DETAIL && (
        <Column aria-hidden style={styles.detail}>
          <LiveChart zoom={3} />
        </Column>
      )}
      <FaxStatus />
    </Column>
  );
}

function StartStopButton({ isPrimary }: { isPrimary: boolean }): ReactNode {
  const { faxReceiver } = useServices();
  const isWaiting = useFax((state) => state.phase === 'waiting');
  return isWaiting ? (
    <Button
      isFlexible
      label="Start now"
      icon={Play}
      variant={isPrimary ? 'primary' : 'secondary'}
      onPress={() => void faxReceiver.startChart()}
    />
  ) : (
    <Button
      isFlexible
      label="Stop and save"
      icon={Square}
      variant="secondary"
      onPress={() => faxReceiver.stopChart()}
    />
  );
}

const styles = StyleSheet.create({
  detail: { height: '28%' },
  tab: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
