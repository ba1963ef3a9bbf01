import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Column, Row, SPACING, useLayoutSize } from '../../../components';
import { MuteButton } from '../../components/MuteButton';
import { QuickLogButton } from '../../components/QuickLogButton';
import { PttButton } from '../../components/transmit/PttButton';
import { useHasTransmitter } from '../../hooks/useConnection';
import { VolumeSlider } from './AudioTile';
import { ControlTiles } from './ControlTiles';
import { MainDial } from './MainDial';
import { MoreControls } from './MoreSheet';
import { StepButton } from './StepButton';

/** From this height, as on a tablet, the More controls fit below the tiles. */
const MIN_EXPANDED_HEIGHT = 560;

export function ControlsTab(): ReactNode {
  const hasTransmitter = useHasTransmitter();
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <Column isFlexible onLayout={handleLayout} style={styles.tab}>
      <ScrollView contentContainerStyle={styles.tiles}>
        <ControlTiles />
        {height >= MIN_EXPANDED_HEIGHT && (
          <Card>
            <MoreControls />
          </Card>
        )}
      </ScrollView>
      <Row>
        <MainDial />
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
        <QuickLogButton />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  tiles: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
