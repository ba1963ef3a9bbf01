import { encodeAscii } from '../../src/services/common/bytes';
import type { Clock } from '../../src/services/platform/Clock';
import type { TcpSocket } from '../../src/services/platform/TcpSocket';
import type { SimulatedPlatform } from '../simulation/createSimulatedPlatform';

export const FAKE_NODE_ENDPOINT = { host: 'dx.example.net', port: 7300 };
const MAX_HISTORY_LENGTH = 100;

export interface NodeSpot {
  call: string;
  kilohertz: number;
  spotter?: string;
  comment?: string;
  ageMinutes?: number;
}

interface NodeClient {
  socket: TcpSocket;
  call?: string;
  isLoggedIn: boolean;
}

function writeText({ socket }: NodeClient, text: string): void {
  socket.write(Uint8Array.from(encodeAscii(text)));
}

/** A cluster node with the prompts, columns and replies of DXSpider. */
export class FakeClusterNode {
  /** Every line from every client. */
  readonly receivedLines: string[] = [];
  /** When set, the node asks for it after the callsign. */
  password?: string;
  isLoginRefused = false;
  isRegistrationRequired = false;
  private readonly clients = new Set<NodeClient>();
  private historyRows: string[] = [];

  constructor(private readonly clock: Clock) {}

  get clientCount(): number {
    return this.clients.size;
  }

  acceptSocket(socket: TcpSocket): void {
    const client = { socket, isLoggedIn: false };
    let partialLine = '';
    this.clients.add(client);
    socket.onClose(() => this.clients.delete(client));
    socket.onData((bytes) => {
      const lines = (partialLine + String.fromCharCode(...bytes)).split(/\r?\n/);
      partialLine = lines.pop() ?? '';
      for (const line of lines) this.handleLine(client, line);
    });
    writeText(client, 'login: ');
  }

  announceSpot({
    call,
    kilohertz,
    spotter = 'G4XCC',
    comment = '',
    ageMinutes = 0,
  }: NodeSpot): void {
    const date = new Date(this.clock.getEpochMs() - ageMinutes * 60_000);
    const [, day, month, year, hours, minutes] = date.toUTCString().split(/[ :]/);
    const station = `${kilohertz.toFixed(1).padStart(9)}  ${call.padEnd(12)}`;
    const time = `${hours}${minutes}Z`;
    const historyRow = `${station} ${day}-${month}-${year} ${time} ${comment.padEnd(29)}<${spotter}>`;
    this.historyRows = [historyRow, ...this.historyRows].slice(0, MAX_HISTORY_LENGTH);
    const origin = `DX de ${spotter}:`.padEnd(15);
    this.broadcastText(`${origin}${station} ${comment.padEnd(30)} ${time}\x07\x07\r\n`);
  }

  /** Each character of text becomes one byte. */
  broadcastText(text: string): void {
    this.clients.forEach((client) => client.isLoggedIn && writeText(client, text));
  }

  dropClients(finalLine?: string): void {
    const finalBytes = finalLine ? Uint8Array.from(encodeAscii(`${finalLine}\r\n`)) : undefined;
    this.clients.forEach(({ socket }) => socket.close(finalBytes));
  }

  /** Acts as if the same call had logged in from another program. */
  replaceSession(): void {
    const [client] = Array.from(this.clients);
    this.dropClients(
      `Another authenticated session for ${client?.call} has replaced this connection.`,
    );
  }

  private handleLine(client: NodeClient, line: string): void {
    this.receivedLines.push(line);
    if (client.isLoggedIn) return this.sendReply(client, this.executeCommand(client, line));
    if (this.isLoginRefused) return this.dropClients(`Sorry ${line} is an invalid callsign`);
    if (client.call === undefined) {
      client.call = line;
      if (this.password) return writeText(client, 'password: ');
    } else if (line !== this.password) return this.dropClients('Sorry');
    client.isLoggedIn = true;
    this.sendReply(client, [`Hello ${client.call}, this is N0NOD-2`]);
  }

  private executeCommand(client: NodeClient, line: string): string[] {
    const [command, ...args] = line.split(' ');
    if (command === '' || command === 'bye') return [];
    if (command === 'sh/dx') return this.historyRows.slice(0, Number(args[0]));
    if (command !== 'DX') return ['Unknown command'];
    if (this.isRegistrationRequired) {
      return ['Sorry, you need to be registered (SP N0NOD to register)'];
    }
    const [kilohertz, call, ...commentWords] = args;
    const comment = commentWords.join(' ');
    this.announceSpot({ call, kilohertz: Number(kilohertz), spotter: client.call, comment });
    return [];
  }

  private sendReply(client: NodeClient, lines: string[]): void {
    const prompt = `${client.call} de N0NOD-2 dxspider >`;
    writeText(client, `${[...lines, prompt].join('\r\n')}\r\n`);
  }
}

/** Starts a node at FAKE_NODE_ENDPOINT on the simulated Internet. */
export async function installFakeClusterNode({
  clock,
  internet,
}: SimulatedPlatform): Promise<FakeClusterNode> {
  const node = new FakeClusterNode(clock);
  const { host, port } = FAKE_NODE_ENDPOINT;
  await internet.createTcpHost(host).listen(port, (socket) => node.acceptSocket(socket));
  return node;
}
