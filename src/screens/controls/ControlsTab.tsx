import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, Row, SPACING } from '../../../components';
import { MuteButton } from '../../components/MuteButton';
import { PttButton } from '../../components/transmit/PttButton';
import { useHasTransmitter } from '../../hooks/useConnection';
import { VolumeSlider } from './AudioTile';
import { ControlTiles } from './ControlTiles';
import { StepButton } from './StepButton';
import { TuningDial } from './TuningDial';

export function ControlsTab(): ReactNode {
  const hasTransmitter = useHasTransmitter();
  return (
    <Column isFlexible style={styles.tab}>
      <ScrollView contentContainerStyle={styles.tiles}>
        <ControlTiles />
      </ScrollView>
      <Row>
        <TuningDial />
        <StepButton />
      </Row>
      <Row>
        <MuteButton shape="square" />
        {hasTransmitter ? (
          <PttButton />
        ) : (
          <Column isFlexible>
            <VolumeSlider isLabelHidden />
          </Column>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  tiles: { paddingTop: SPACING.sm },
});
