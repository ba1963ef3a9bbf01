import { type ReactNode, useState } from 'react';
import { ChoiceRow, ListCard, ListRow, Notice, Section } from '../../components';
import type { FakeRadio } from '../FakeRadio';
import { type NetworkServer, TEST_CREDENTIALS } from '../radio/network/NetworkServer';
import { NETWORK_PROFILES, type NetworkProfile } from '../simulation/MemoryNetwork';
import { switchPhoneNetwork } from '../simulation/switchPhoneNetwork';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';
import { SAMPLE_RADIOS } from './sampleRadios';

const PROFILE_OPTIONS = [
  { value: NETWORK_PROFILES.lan, label: 'LAN' },
  { value: NETWORK_PROFILES.wifi, label: 'Wi-Fi' },
  { value: NETWORK_PROFILES.lte, label: 'LTE' },
];
const OTHER_CLIENT = { name: 'shack-pc', address: '192.0.2.7' };
const RADIO_EVENTS: Record<string, (radio: FakeRadio) => void> = {
  'Stall the audio stream': ({ network }) => network.stallStream('audio'),
  'Stall the CI-V stream': ({ network }) => network.stallStream('civ'),
  'Expire the token': ({ network }) => network.sessions.expireTokens(),
  'Restart the radios': ({ network }) => network.restart(),
  'Put the radios in standby': (radio) => radio.enterStandby(),
};

export function LinkPanel({ preview: { platform, fakeRadios } }: { preview: Preview }): ReactNode {
  const [profile, setProfile] = useState(platform.network.profile);
  const selectProfile = (value: NetworkProfile): void => {
    Object.assign(platform.network, { profile: value });
    setProfile(value);
  };
  const radios = Object.values(fakeRadios).filter(({ rig }) => rig.model.connection === 'network');
  const updateServers = (changes: Partial<NetworkServer>): void =>
    radios.forEach(({ network }) => Object.assign(network, changes));
  const setInUse = (isOn: boolean): void =>
    radios.forEach(({ network }) =>
      network.sessions.setOtherClient(isOn ? OTHER_CLIENT : undefined),
    );
  const { model, host } = SAMPLE_RADIOS[1];
  return (
    <Section title="Link">
      <ListCard>
        <ChoiceRow
          label="Network"
          options={PROFILE_OPTIONS}
          value={profile}
          onChange={selectProfile}
        />
        <FaultSwitch
          label="Cut the link"
          onChange={(isLinkDown) => updateServers({ isLinkDown })}
        />
        <FaultSwitch
          label="Refuse the login"
          onChange={(shouldRefuseLogin) => updateServers({ shouldRefuseLogin })}
        />
        <FaultSwitch label="Another client has the radios" onChange={setInUse} />
        <FaultSwitch
          label="Block the data ports"
          onChange={(areDataPortsBlocked) =>
            radios.forEach(({ network }) => Object.assign(network.faults, { areDataPortsBlocked }))
          }
        />
        <FaultSwitch
          label="Speaker fails to open"
          onChange={(isOutputBroken) => Object.assign(platform.audioDevice, { isOutputBroken })}
        />
        <ListRow label="Switch the phone’s network" onPress={() => switchPhoneNetwork(platform)} />
        {Object.entries(RADIO_EVENTS).map(([label, applyEvent]) => (
          <ListRow key={label} label={label} onPress={() => radios.forEach(applyEvent)} />
        ))}
      </ListCard>
      <Notice
        text={`The fake ${model} is at ${host}, with user name “${TEST_CREDENTIALS.username}” and password “${TEST_CREDENTIALS.password}”.`}
      />
    </Section>
  );
}
