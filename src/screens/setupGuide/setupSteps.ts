import type { ModelName } from '../../services/radio/models';

export interface SetupStep {
  title: string;
  /** The keys and menu items on the radio, in Icom's words. */
  menuPath?: string;
  text: string;
}

const NETWORK_MENU = 'MENU › SET › Network';
const WLAN_MENU = 'MENU › SET › WLAN Set';

function listRemoteSteps(menuPath: string): SetupStep[] {
  return [
    {
      title: 'Allow remote control',
      menuPath,
      text: 'Set Network Control to ON. Under Network User1, choose an ID and a password.',
    },
    {
      title: 'Allow standby',
      menuPath,
      text: 'Set Power OFF Setting to Standby/Shutdown, so that Fardial can switch the radio off and on again.',
    },
    {
      title: 'Restart the radio and add it',
      text: 'Network settings apply after a restart. In Fardial, enter the IP address, the ID as the user name, and the password.',
    },
  ];
}

const ETHERNET_STEPS: SetupStep[] = [
  {
    title: 'Plug it into your router',
    menuPath: NETWORK_MENU,
    text: 'Connect the LAN socket and note the IP Address. Reserve it in your router, so that it never changes.',
  },
  ...listRemoteSteps(NETWORK_MENU),
];

export const SETUP_STEPS: Record<ModelName, SetupStep[]> = {
  'IC-705': [
    {
      title: 'Turn on Wi-Fi',
      menuPath: WLAN_MENU,
      text: 'Set WLAN to ON. At home, set Connection Type to Station and join your Wi-Fi. Outdoors, choose Access Point and join the radio’s Wi-Fi on this phone, although it has no Internet. Note the radio’s IP address.',
    },
    ...listRemoteSteps(`${WLAN_MENU} › Remote Settings`),
  ],
  'IC-7300': [
    {
      title: 'Set the USB port',
      menuPath: 'MENU › SET › Connectors › CI-V',
      text: 'Set CI-V USB Port to “Unlink from [REMOTE]” and CI-V USB Baud Rate to 115200, not Auto.',
    },
    {
      title: 'Connect the cable',
      text: 'Join the radio’s USB socket to an Android phone with an OTG adapter. iOS gives apps no access to this radio.',
    },
    {
      title: 'Add it and allow access',
      text: 'When you connect, allow the USB device and the microphone. Android counts the radio’s audio as a microphone.',
    },
  ],
  'IC-7610': ETHERNET_STEPS,
  'IC-9700': ETHERNET_STEPS,
  'IC-R8600': ETHERNET_STEPS,
};
