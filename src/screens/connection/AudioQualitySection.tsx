import type { ReactNode } from 'react';
import { Column, Section, SegmentedControl, Text } from '../../../components';
import { useLinkStatistics } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';
import { MODELS } from '../../services/radio/models';
import type { AudioQuality, RadioProfile } from '../../services/radio/RadioProfile';
import {
  getAudioBytesPerHour,
  getReceiveFormat,
} from '../../services/transport/network/audioQuality';
import { formatDataSize } from './formatDataSize';

const QUALITIES: { value: AudioQuality; label: string; advice: string }[] = [
  { value: 'dataSaver', label: 'Data saver', advice: '8 kHz, for SSB and CW on mobile data.' },
  { value: 'standard', label: 'Standard', advice: '16 kHz, for voice and digital modes.' },
  { value: 'wide', label: 'Wide', advice: '48 kHz, for broadcasts. Some VPNs can’t carry it.' },
];

export function AudioQualitySection({ profile }: { profile: RadioProfile }): ReactNode {
  const { setAudioQuality } = useServices();
  const { bytesPerHour } = useLinkStatistics();
  const isOnAir = useIsOnAir();
  const options = QUALITIES.map(({ value, label }) => {
    const format = getReceiveFormat(value, MODELS[profile.model]);
    const description = `${formatDataSize(getAudioBytesPerHour(format))}/h`;
    return { value, label, description, isDisabled: isOnAir };
  });
  return (
    <Section title="Audio quality">
      <Column>
        <SegmentedControl
          label="Audio quality"
          options={options}
          value={profile.audioQuality}
          onChange={(quality) => void setAudioQuality(quality)}
        />
        <Text variant="label" color="textSecondary">
          {QUALITIES.find(({ value }) => value === profile.audioQuality)?.advice}
          {bytesPerHour !== undefined &&
            `\nWith the waterfall, the last minute ran at ${formatDataSize(bytesPerHour)}/h.`}
        </Text>
      </Column>
    </Section>
  );
}
