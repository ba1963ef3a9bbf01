export function formatHex(bytes) {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(' ');
}

export function parseBytes(hex) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

/** Returns an array that grows with each event. */
export function recordEvents(subscribe, mapEvent = (event) => event) {
  const events = [];
  subscribe((event) => events.push(mapEvent(event)));
  return events;
}

/** Returns an array that grows with each command that fakeRadio receives, such as "1C 00 01". */
export function recordCommands(fakeRadio) {
  return recordEvents(fakeRadio.onCommand, formatHex);
}
