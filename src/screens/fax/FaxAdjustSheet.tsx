import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Chip,
  Notice,
  SegmentedControl,
  Sheet,
  type SheetProps,
  Slider,
} from '../../../components';
import { formatSigned } from '../../components/format';
import { useFax, useFaxLineRate } from '../../hooks/useFax';
import { useServices } from '../../hooks/useServices';
import { NO_ADJUSTMENT } from '../../services/modes/fax/FaxChart';
import { LINE_RATES_LPM } from '../../services/modes/fax/faxFormat';
import { LiveChart } from './LiveChart';

const MAX_SLANT_PPM = 200;
const MAX_SHIFT_PERCENT = 50;
/** The share of the window that leaves room for the sliders, also in landscape. */
const PREVIEW_HEIGHT_RATIO = 0.24;
const LINE_RATE_OPTIONS = LINE_RATES_LPM.map((value) => ({ value, label: `${value} LPM` }));

export function FaxAdjustSheet({ onClose }: SheetProps): ReactNode {
  const { faxReceiver } = useServices();
  const lineRateLpm = useFaxLineRate();
  const { slantPpm, shiftPercent } = useFax((state) => state.adjustment);
  const automaticSlantPpm = useFax((state) => state.chart?.automaticSlantPpm);
  const previewHeight = PREVIEW_HEIGHT_RATIO * useWindowDimensions().height;
  const isAdjusted = slantPpm !== 0 || shiftPercent !== 0;
  return (
    <Sheet
      title="Speed and alignment"
      subtitle="IOC 576. A chart heard from its start sets all of this by itself."
      accessory={
        isAdjusted && <Chip label="Reset" onPress={() => faxReceiver.adjustChart(NO_ADJUSTMENT)} />
      }
      onClose={onClose}
    >
      <SegmentedControl
        label="Lines per minute"
        options={LINE_RATE_OPTIONS}
        value={lineRateLpm}
        onChange={(value) => faxReceiver.setLineRate(value)}
      />
      {automaticSlantPpm === undefined ? (
        <Notice text="You can adjust the slant and the left edge once a chart is on the screen." />
      ) : (
        <>
          <View style={{ height: previewHeight }}>
            <LiveChart />
          </View>
          <Slider
            label="Slant"
            value={slantPpm}
            valueText={`${slantPpm === 0 ? 'Automatic, ' : ''}${formatSigned(Math.round(automaticSlantPpm + slantPpm))} ppm`}
            minimum={-MAX_SLANT_PPM}
            maximum={MAX_SLANT_PPM}
            step={2}
            onChange={(value) => faxReceiver.adjustChart({ slantPpm: value })}
          />
          <Slider
            label="Move sideways"
            value={shiftPercent}
            valueText={`${formatSigned(shiftPercent)}%`}
            minimum={-MAX_SHIFT_PERCENT}
            maximum={MAX_SHIFT_PERCENT}
            onChange={(value) => faxReceiver.adjustChart({ shiftPercent: value })}
          />
        </>
      )}
    </Sheet>
  );
}
