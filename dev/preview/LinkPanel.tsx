import { type ReactNode, useState } from 'react';
import { ChoiceRow, ListCard, Notice, Section } from '../../components';
import { type NetworkServer, TEST_CREDENTIALS } from '../radio/network/NetworkServer';
import { NETWORK_PROFILES, type NetworkProfile } from '../simulation/MemoryNetwork';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';
import { SAMPLE_RADIOS } from './sampleRadios';

const PROFILE_OPTIONS = [
  { value: NETWORK_PROFILES.lan, label: 'LAN' },
  { value: NETWORK_PROFILES.wifi, label: 'Wi-Fi' },
  { value: NETWORK_PROFILES.lte, label: 'LTE' },
];

export function LinkPanel({ preview: { platform, fakeRadios } }: { preview: Preview }): ReactNode {
  const [profile, setProfile] = useState(platform.network.profile);
  const selectProfile = (value: NetworkProfile): void => {
    Object.assign(platform.network, { profile: value });
    setProfile(value);
  };
  const updateServers = (changes: Partial<NetworkServer>): void =>
    Object.values(fakeRadios).forEach(({ network }) => Object.assign(network, changes));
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
      </ListCard>
      <Notice
        text={`The fake ${model} is at ${host}, with user name “${TEST_CREDENTIALS.username}” and password “${TEST_CREDENTIALS.password}”.`}
      />
    </Section>
  );
}
