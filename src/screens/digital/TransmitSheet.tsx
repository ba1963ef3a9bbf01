import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Chip,
  Column,
  FormField,
  Notice,
  ProgressBar,
  Row,
  Section,
  SegmentedControl,
  Sheet,
  type SheetProps,
  Slider,
  Text,
} from '../../../components';
import { CALLSIGN_FIELD_PROPS } from '../../components/fieldProps';
import { useDigitalPreferences, useFtxReceiver } from '../../hooks/useDigital';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';
import {
  cqModifierField,
  MIN_TX_LEVEL_PERCENT,
  TX_OFFSET_RANGE,
} from '../../services/modes/digital/digitalPreferences';
import { findClearOffsetHz } from '../../services/modes/digital/findClearOffset';
import type { SlotParity } from '../../services/modes/digital/slots';
import type { FtxMode } from '../../services/modes/ftx/ftxModes';
import { PARITY_LABELS } from './ftxText';

const COMMON_MODIFIERS = ['', 'DX', 'POTA', 'SOTA', 'QRP'];
const MAX_GOOD_ALC_PERCENT = 50;

const modifierFormSchema = z.object({ cqModifier: cqModifierField });

export function TransmitSheet({ mode, onClose }: SheetProps & { mode: FtxMode }): ReactNode {
  const { digitalPreferences } = useServices();
  const { txOffsetHz, txLevelPercent, cqParity } = useDigitalPreferences((state) => state);
  const entries = useFtxReceiver((state) => state.entries);
  const slotSeconds = mode.slotMs / 1000;
  return (
    <Sheet
      title="Transmit"
      accessory={
        <Chip
          label="Find a clear offset"
          onPress={() =>
            digitalPreferences.update({ txOffsetHz: findClearOffsetHz(entries, mode) })
          }
        />
      }
      onClose={onClose}
    >
      <Slider
        label="TX offset"
        value={txOffsetHz}
        valueText={`${txOffsetHz} Hz`}
        minimum={TX_OFFSET_RANGE.lowerHz}
        maximum={TX_OFFSET_RANGE.upperHz}
        step={10}
        onChange={(value) => digitalPreferences.update({ txOffsetHz: value })}
      />
      <Column gap="xs">
        <Slider
          label="Audio level"
          value={txLevelPercent}
          valueText={`${txLevelPercent}%`}
          minimum={MIN_TX_LEVEL_PERCENT}
          onChange={(value) => digitalPreferences.update({ txLevelPercent: value })}
        />
        <AlcMeter />
      </Column>
      <Section title="Calling CQ">
        <SegmentedControl<SlotParity>
          label="Slot for CQ"
          options={[
            {
              value: 'even',
              label: PARITY_LABELS.even,
              description: `Seconds 0, ${2 * slotSeconds}…`,
            },
            {
              value: 'odd',
              label: PARITY_LABELS.odd,
              description: `Seconds ${slotSeconds}, ${3 * slotSeconds}…`,
            },
          ]}
          value={cqParity}
          onChange={(value) => digitalPreferences.update({ cqParity: value })}
        />
        <ModifierField />
      </Section>
      <Notice text="You start every QSO, and transmit stops when it ends. Unattended operation is not permitted." />
    </Sheet>
  );
}

function AlcMeter(): ReactNode {
  const isOnAir = useIsOnAir();
  const alcPercent = useRadioState((state) => (isOnAir ? Math.round(state.alcPercent) : 0));
  const isHigh = alcPercent > MAX_GOOD_ALC_PERCENT;
  const advice = isHigh ? 'Lower the level for a clean signal.' : 'The level is good.';
  return (
    <Column gap="xs">
      <ProgressBar label="ALC" fraction={alcPercent / 100} color={isHigh ? 'danger' : 'success'} />
      <Text variant="label" color={isHigh ? 'danger' : 'textSecondary'} isTabular>
        {isOnAir
          ? `ALC ${alcPercent}%. ${advice}`
          : `ALC shows while you transmit. Keep it below ${MAX_GOOD_ALC_PERCENT}%.`}
      </Text>
    </Column>
  );
}

/** A valid modifier applies as it is typed. */
function ModifierField(): ReactNode {
  const { digitalPreferences } = useServices();
  const cqModifier = useDigitalPreferences((state) => state.cqModifier);
  const { control, setValue } = useForm({
    resolver: zodResolver(modifierFormSchema),
    mode: 'onChange',
    defaultValues: { cqModifier },
  });
  const text = useWatch({ control, name: 'cqModifier' });
  useEffect(() => {
    const { data } = cqModifierField.safeParse(text);
    if (data !== undefined) digitalPreferences.update({ cqModifier: data });
  }, [digitalPreferences, text]);
  return (
    <>
      <FormField
        {...CALLSIGN_FIELD_PROPS}
        label="Word after CQ"
        placeholder="None"
        maxLength={4}
        control={control}
        name="cqModifier"
      />
      <Row isWrapping>
        {COMMON_MODIFIERS.map((modifier) => (
          <Chip
            key={modifier}
            label={modifier || 'None'}
            isSelected={modifier === cqModifier}
            onPress={() => setValue('cqModifier', modifier, { shouldValidate: true })}
          />
        ))}
      </Row>
    </>
  );
}
