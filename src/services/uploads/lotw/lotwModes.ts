import type { QsoRecord } from '../../logbook/Qso';

const LOTW_MODES = new Set(
  `AM ARDOP ATV C4FM CHIP CONTESTI CW DIGITALVOICE DOMINO DSTAR FAX FM FSK31 FSK441 FST4 FT4 FT8
   GTOR HELL HFSK ISCAT JT4 JT65 JT6M JT9 MFSK16 MFSK8 MSK144 MT63 OLIVIA OPERA PAX PSK10 PSK125
   PSK2K PSK31 PSK63 PSK63F PSKFEC31 Q15 Q65 QRA64 ROS RTTY RTTYM SSB SSTV T10 THOR VOI WINMOR WSPR
   AMTOR CLOVER DATA IMAGE PACKET PACTOR PHONE THROB`.split(/\s+/),
);

/** The ADIF modes and submodes that LoTW knows by another name. */
const ADIF_NAMES_BY_LOTW_MODE = {
  AMTOR: ['TOR'],
  CLOVER: ['CLO'],
  DATA: ['MFSK', 'PSK', 'V4', 'DYNAMIC', 'FSK', 'MTONE', 'OFDM'],
  PACKET: ['PKT'],
  PACTOR: ['PAC'],
  PSK31: ['BPSK31', 'QPSK31'],
  PSK63: ['BPSK63', 'QPSK63'],
  PSK125: ['BPSK125', 'QPSK125'],
  PSKAM: ['PSKAM10', 'PSKAM31', 'PSKAM50'],
  THROB: ['THRB'],
};

function translateName(adifName = ''): string | undefined {
  if (LOTW_MODES.has(adifName)) return adifName;
  return Object.entries(ADIF_NAMES_BY_LOTW_MODE).find(([, names]) => names.includes(adifName))?.[0];
}

export function findLotwMode({ mode, submode }: QsoRecord): string | undefined {
  return translateName(submode) ?? translateName(mode);
}
