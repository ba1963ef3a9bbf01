import { formatWithMask } from 'react-native-mask-input';

const LETTER = /[a-z]/i;
const LOCATOR_MASK = [LETTER, LETTER, /\d/, /\d/, LETTER, LETTER];

export const CALLSIGN_FIELD_PROPS = {
  label: 'Callsign',
  isMono: true,
  autoCapitalize: 'characters',
  autoComplete: 'off',
} as const;

export const LOCATOR_FIELD_PROPS = {
  ...CALLSIGN_FIELD_PROPS,
  label: 'Locator',
  formatText: (text: string): string => formatWithMask({ text, mask: LOCATOR_MASK }).masked,
} as const;

export const HOST_FIELD_PROPS = {
  label: 'Address',
  autoCapitalize: 'none',
  inputMode: 'url',
} as const;

export const PORT_FIELD_PROPS = { label: 'Port', isMono: true, inputMode: 'numeric' } as const;

export const USERNAME_FIELD_PROPS = {
  label: 'User name',
  autoCapitalize: 'none',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  autoCapitalize: 'none',
  secureTextEntry: true,
} as const;
