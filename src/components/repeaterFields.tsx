import type { ReactNode } from 'react';
import { ChoiceRow, Column, type Option } from '../../components';
import {
  CTCSS_TONES_HZ,
  DTCS_CODES,
  formatDtcsCode,
  type ToneMode,
  type ToneSetting,
} from '../services/controls/tones';
import type { DtcsSetting, Duplex } from '../services/radio/RadioState';
import { PickerRow } from './PickerRow';

export const DUPLEX_OPTIONS: Option<Duplex>[] = [
  { value: 'simplex', label: 'Simplex' },
  { value: 'minus', label: 'DUP−' },
  { value: 'plus', label: 'DUP+' },
];

const TONE_MODE_OPTIONS: Option<ToneMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'tone', label: 'Tone' },
  { value: 'tsql', label: 'TSQL' },
  { value: 'dtcs', label: 'DTCS' },
];
const TONE_OPTIONS = CTCSS_TONES_HZ.map((value) => ({ value, label: value.toFixed(1) }));
const CODE_OPTIONS = DTCS_CODES.map((value) => ({ value, label: formatDtcsCode(value) }));
const POLARITY_OPTIONS: Option<DtcsSetting['polarity']>[] = [
  { value: 'NN', label: 'Both normal' },
  { value: 'NR', label: 'RX reversed' },
  { value: 'RN', label: 'TX reversed' },
  { value: 'RR', label: 'Both reversed' },
];

interface ToneFieldsProps {
  value: Required<ToneSetting>;
  onChange: (value: Required<ToneSetting>) => void;
  isAvailable?: (toneMode: ToneMode) => boolean;
}

/** The tone mode, and the frequency or code that it uses. */
export function ToneFields({
  value,
  onChange,
  isAvailable = () => true,
}: ToneFieldsProps): ReactNode {
  const { toneMode, toneHz, dtcs } = value;
  const applyChanges = (changes: Partial<ToneSetting>): void => onChange({ ...value, ...changes });
  return (
    <Column gap="none">
      <ChoiceRow
        label="Tone"
        options={TONE_MODE_OPTIONS.filter((option) => isAvailable(option.value))}
        value={toneMode}
        onChange={(selectedMode) => applyChanges({ toneMode: selectedMode })}
      />
      {(toneMode === 'tone' || toneMode === 'tsql') && (
        <PickerRow
          label="Tone frequency (Hz)"
          columnCount={5}
          options={TONE_OPTIONS}
          value={toneHz}
          onChange={(selectedHz) => applyChanges({ toneHz: selectedHz })}
        />
      )}
      {toneMode === 'dtcs' && (
        <>
          <PickerRow
            label="DTCS code"
            columnCount={6}
            options={CODE_OPTIONS}
            value={dtcs.code}
            onChange={(code) => applyChanges({ dtcs: { ...dtcs, code } })}
          />
          <PickerRow
            label="DTCS polarity"
            columnCount={2}
            options={POLARITY_OPTIONS}
            value={dtcs.polarity}
            onChange={(polarity) => applyChanges({ dtcs: { ...dtcs, polarity } })}
          />
        </>
      )}
    </Column>
  );
}
