import { formatReport } from '../../../src/services/modes/ftx/message/exchangeField';
import { hashToFraction } from '../../simulation/SeededRandom';

export interface FtxStation {
  offsetHz: number;
  snrDb: number;
  timeOffsetMs?: number;
  /** heardMessage is what the fake radio transmitted in the slot before. Undefined is silence. */
  getMessage(slotIndex: number, heardMessage?: string): string | undefined;
}

type Identity = readonly [callsign: string, grid: string, offsetHz: number, snrDb: number];

/** Deliberately independent of the app's sequencer. It knows only standard callsigns. */
function findAnswer([callsign, , , snrDb]: Identity, heardMessage = ''): string | undefined {
  const [addressee, sender, exchange = ''] = heardMessage.split(' ');
  if (addressee !== callsign || exchange === '73') return undefined;
  const report = formatReport(snrDb - 3);
  if (exchange === 'RR73') return `${sender} ${callsign} 73`;
  if (/^R[+-]/.test(exchange)) return `${sender} ${callsign} RR73`;
  return `${sender} ${callsign} ${/^[+-]/.test(exchange) ? 'R' : ''}${report}`;
}

function createStation(identity: Identity, getIdleMessage: FtxStation['getMessage']): FtxStation {
  const [, , offsetHz, snrDb] = identity;
  return {
    offsetHz,
    snrDb,
    timeOffsetMs: Math.round(500 * hashToFraction(offsetHz, 0)) - 200,
    getMessage: (slotIndex, heardMessage) =>
      findAnswer(identity, heardMessage) ?? getIdleMessage(slotIndex, heardMessage),
  };
}

/** Calls CQ in every second slot, from firstSlotIndex on, unless it is being called. */
export function createCqStation(
  identity: Identity,
  firstSlotIndex: number,
  modifier = '',
): FtxStation {
  const [callsign, grid] = identity;
  return createStation(identity, (slotIndex) =>
    slotIndex % 2 === firstSlotIndex ? `CQ ${modifier} ${callsign} ${grid}` : undefined,
  );
}

/** Is silent until it hears a CQ. */
export function createCallingStation(identity: Identity): FtxStation {
  const [callsign, grid] = identity;
  return createStation(identity, (_, heardMessage) => {
    const sender = heardMessage?.match(/^CQ (?:\w+ )?(\S+) [A-R]{2}\d\d$/)?.[1];
    return sender && `${sender} ${callsign} ${grid}`;
  });
}

/** Two stations that work each other over and over. */
function createQsoPair(first: Identity, second: Identity, firstSlotIndex: number): FtxStation[] {
  const [firstCall, firstGrid, , firstSnrDb] = first;
  const [secondCall, secondGrid, , secondSnrDb] = second;
  const script = [
    `CQ ${firstCall} ${firstGrid}`,
    `${firstCall} ${secondCall} ${secondGrid}`,
    `${secondCall} ${firstCall} ${formatReport(secondSnrDb)}`,
    `${firstCall} ${secondCall} R${formatReport(firstSnrDb)}`,
    `${secondCall} ${firstCall} RR73`,
    `${firstCall} ${secondCall} 73`,
  ];
  return [first, second].map((identity, turn) =>
    createStation(identity, (slotIndex) => {
      const lineIndex = (slotIndex - firstSlotIndex) % script.length;
      return lineIndex % 2 === turn ? script[lineIndex] : undefined;
    }),
  );
}

export function createBusyFtxStations(): FtxStation[] {
  return [
    createCqStation(['K1ABC', 'FN42', 1_240, -2], 0),
    createCqStation(['ZS6XAA', 'KG44', 842, -12], 0, 'DX'),
    createCqStation(['EA3XBB', 'JN11', 2_105, 1], 0),
    createCqStation(['TF3XNN', 'HP94', 430, -7], 0),
    createCqStation(['W9XYZ', 'EN37', 1_130, -3], 1, 'POTA'),
    createCqStation(['G4XCC', 'IO91', 1_518, 5], 1),
    createCqStation(['VK6XLC', 'OF78', 2_310, -13], 1),
    createCqStation(['5H3XJJ', 'KI93', 560, -10], 1),
    createCallingStation(['SM5XHH', 'JO89', 1_760, 2]),
    createCallingStation(['VE3XKK', 'FN03', 730, -8]),
    ...createQsoPair(['JA1XEE', 'PM95', 655, -11], ['OH2XDD', 'KP20', 930, 3], 0),
    ...createQsoPair(['SP9XFF', 'JO90', 1_980, 6], ['PY2XGG', 'GG66', 1_890, -9], 1),
    ...createQsoPair(['I2XKK', 'JN45', 2_480, 4], ['LU5XMM', 'GF05', 2_550, -12], 2),
    ...createQsoPair(['EA8XRM', 'IL18', 1_350, -4], ['ON4XPP', 'JO20', 1_420, 0], 3),
    ...createQsoPair(['SV1XQQ', 'KM18', 1_040, -5], ['LA9XRR', 'JO59', 350, -1], 4),
    ...createQsoPair(['VU2XSS', 'MK82', 2_170, -14], ['F5XMM', 'JN18', 2_260, -2], 5),
  ];
}
