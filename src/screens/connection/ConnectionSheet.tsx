import type { ReactNode } from 'react';
import { Notice, Row, Sheet, type SheetProps, Tag } from '../../../components';
import { DisconnectButton } from '../../components/link/DisconnectButton';
import { SPEAKER_FAILURE_MESSAGE } from '../../components/link/SpeakerNotice';
import { useLinkStatus } from '../../components/link/useLinkStatus';
import { useClock } from '../../hooks/useClock';
import { useConnection, useHasSpeakerFailed } from '../../hooks/useConnection';
import { AudioQualitySection } from './AudioQualitySection';
import { ChangedSettingsSection } from './ChangedSettingsSection';
import { LinkFigures } from './LinkFigures';
import { PowerOffButton } from './PowerOffButton';
import { RoundTripChart } from './RoundTripChart';

const MINUTE_MS = 60_000;

function describeDuration(minuteCount: number): string {
  if (minuteCount === 0) return 'just connected';
  const hours = minuteCount < 60 ? '' : `${Math.floor(minuteCount / 60)} h `;
  return `connected for ${hours}${minuteCount % 60} min`;
}

export function ConnectionSheet({ onClose }: SheetProps): ReactNode {
  const { label, color } = useLinkStatus();
  const hasSpeakerFailed = useHasSpeakerFailed();
  const profile = useConnection((state) => state.profile);
  const connectedAtMs = useConnection((state) => state.connectedAtMs ?? 0);
  const minuteCount = useClock(
    (clock) => Math.floor((clock.getMonotonicMs() - connectedAtMs) / MINUTE_MS),
    1_000,
  );
  if (!profile) return null;

  const isNetwork = profile.connection === 'network';
  return (
    <Sheet
      title="Connection"
      subtitle={`${profile.host ?? 'USB'} · ${describeDuration(minuteCount)}`}
      accessory={<Tag text={label} color={color} />}
      onClose={onClose}
    >
      {hasSpeakerFailed && <Notice severity="warning" text={SPEAKER_FAILURE_MESSAGE} />}
      {isNetwork && <RoundTripChart />}
      <LinkFigures isNetwork={isNetwork} />
      {isNetwork && <AudioQualitySection profile={profile} />}
      <ChangedSettingsSection profileId={profile.id} />
      <Row>
        {isNetwork && <PowerOffButton profile={profile} />}
        <DisconnectButton variant="destructive" isFlexible />
      </Row>
    </Sheet>
  );
}
