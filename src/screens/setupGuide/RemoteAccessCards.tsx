import Router from 'lucide-react-native/icons/router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Card, Icon, Notice, Row, Tag, Text } from '../../../components';

export function RemoteAccessCards(): ReactNode {
  return (
    <>
      <Card>
        <Row isWrapping>
          <Icon glyph={ShieldCheck} color="success" />
          <Text weight="semibold">VPN</Text>
          <Tag text="Recommended" color="success" />
        </Row>
        <Text variant="caption" color="textSecondary">
          Run a VPN server such as WireGuard on your router, and switch it on in this phone. Fardial
          then uses the radio’s home address from anywhere, and everything is encrypted.
        </Text>
      </Card>
      <Card>
        <Row>
          <Icon glyph={Router} color="textSecondary" />
          <Text weight="semibold">Port forwarding</Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          In your router, forward UDP ports 50001, 50002 and 50003 to the radio. In Fardial, enter
          your public address or dynamic DNS name. If you forward other numbers, enter them as the
          control, CI-V and audio ports.
        </Text>
        <Notice
          severity="warning"
          text="The radio doesn’t encrypt its password. Anyone who sees the traffic can read it and use your radio."
        />
      </Card>
    </>
  );
}
