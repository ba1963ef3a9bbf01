import { type ReactNode, useState } from 'react';
import { Card, Field, Section, SwitchRow, Text } from '../../components';
import { encodeAscii } from '../../src/services/common/bytes';
import type { TcpSocket } from '../../src/services/platform/TcpSocket';
import { PHONE_HOST } from '../simulation/createSimulatedPlatform';
import type { Preview } from './createPreview';

const COMPUTER_HOST = '192.0.2.50';

/** A stand-in for a program on a computer that talks to the CAT server. */
export function CatPanel({ preview: { platform, services } }: { preview: Preview }): ReactNode {
  const [socket, setSocket] = useState<TcpSocket>();
  const [command, setCommand] = useState('F 14074000');
  const [output, setOutput] = useState('Not connected');

  const connectSocket = async (): Promise<void> => {
    const { catPort } = services.cat.preferences.getState();
    const newSocket = await platform.internet
      .createTcpHost(COMPUTER_HOST)
      .connect({ host: PHONE_HOST, port: catPort });
    newSocket.onData((bytes) => setOutput(String.fromCharCode(...bytes).trim()));
    newSocket.onClose(() => {
      setSocket(undefined);
      setOutput('Connection closed');
    });
    setSocket(newSocket);
    setOutput('Press Enter to send');
  };
  const setConnected = (isOn: boolean): void => {
    if (isOn) connectSocket().catch(() => setOutput('Switch the server on in Settings'));
    else socket?.close();
  };

  return (
    <Section title="CAT client">
      <Card>
        <SwitchRow label="Computer connected" isOn={socket !== undefined} onChange={setConnected} />
        <Field
          label="rigctl command"
          isMono
          value={command}
          onChangeText={setCommand}
          onSubmitEditing={() => socket?.write(Uint8Array.from(encodeAscii(`${command}\n`)))}
        />
        <Text variant="caption" color="textSecondary" isMono>
          {output}
        </Text>
      </Card>
    </Section>
  );
}
