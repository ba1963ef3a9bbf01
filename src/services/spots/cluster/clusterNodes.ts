import { parseCallsign } from '@ham2k/lib-callsigns';
import { z } from 'zod';
import { isHost, isPort, PORT_MESSAGE } from '../../common/formFields';
import type { Endpoint } from '../../platform/UdpSocket';

export interface ClusterNode extends Endpoint {
  name: string;
  description: string;
}

const RBN_HOST = 'telnet.reversebeacon.net';

export const WELL_KNOWN_NODES: readonly ClusterNode[] = [
  { name: 'VE7CC', description: 'CC Cluster', host: 'dxc.ve7cc.net', port: 23 },
  { name: 'NC7J', description: 'AR-Cluster', host: 'dxc.nc7j.com', port: 7373 },
  { name: 'W3LPL', description: 'DXSpider', host: 'w3lpl.net', port: 7373 },
  { name: 'WA9PIE', description: 'DXSpider', host: 'hrd.wa9pie.net', port: 8000 },
  { name: 'DXFun', description: 'dxfun.com', host: 'dxfun.com', port: 8000 },
  { name: 'HamQTH', description: 'hamqth.com', host: 'hamqth.com', port: 7300 },
  { name: 'RBN CW', description: 'Skimmers', host: RBN_HOST, port: 7000 },
  { name: 'RBN FT8', description: 'Skimmers', host: RBN_HOST, port: 7001 },
];

/** The Reverse Beacon Network keeps no history and takes no spots. */
export function acceptsCommands(host: string): boolean {
  return host !== RBN_HOST;
}

/** Nodes refuse a portable call such as K1ABC/P. */
export function getDefaultLogin(callsign: string): string {
  return parseCallsign(callsign).baseCall ?? callsign;
}

export const nodeFormSchema = z.object({
  host: z.string().trim().toLowerCase().refine(isHost, 'Enter an address, like dx.example.net.'),
  port: z.string().trim().refine(isPort, PORT_MESSAGE).transform(Number),
  login: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{3,12}(-\d{1,2})?$/, 'Enter your callsign, like DL1XYZ or DL1XYZ-7.'),
  password: z.string().regex(/^[ -~]*$/, 'Nodes accept no accents or other special letters.'),
});

export type NodeForm = z.output<typeof nodeFormSchema>;
