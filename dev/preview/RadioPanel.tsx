import type { ReactNode } from 'react';
import { ListCard, ListRow, Section } from '../../components';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';

const SWR_LEVELS = { matched: 20, mismatched: 180 };

export function RadioPanel({ preview }: { preview: Preview }): ReactNode {
  const rigs = Object.values(preview.fakeRadios).map(({ rig }) => rig);
  const setMismatch = (isOn: boolean): void =>
    rigs.forEach((rig) =>
      Object.assign(rig, { swrLevel: isOn ? SWR_LEVELS.mismatched : SWR_LEVELS.matched }),
    );
  return (
    <Section title="Radio">
      <ListCard>
        <FaultSwitch label="High SWR" onChange={setMismatch} />
        <ListRow
          label="Turn its dial up 1 kHz"
          onPress={() => rigs.forEach((rig) => rig.turnDial(rig.selectedVfo.frequencyHz + 1_000))}
        />
      </ListCard>
    </Section>
  );
}
