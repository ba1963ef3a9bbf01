import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  FieldPair,
  FormField,
  Notice,
  OptionGrid,
  Row,
  Sheet,
  type SheetProps,
} from '../../../components';
import {
  CALLSIGN_FIELD_PROPS,
  HOST_FIELD_PROPS,
  PORT_FIELD_PROPS,
} from '../../components/fieldProps';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import { useClusterNode, useClusterState } from '../../hooks/useSpots';
import {
  acceptsCommands,
  type ClusterNode,
  getDefaultLogin,
  nodeFormSchema,
  WELL_KNOWN_NODES,
} from '../../services/spots/cluster/clusterNodes';
import { useHasLargeText } from '../controls/useHasLargeText';

const OWN_NODE: ClusterNode = { name: 'Other', description: 'Any address', host: '', port: 7300 };
const NODE_OPTIONS = [...WELL_KNOWN_NODES, OWN_NODE].map((node) => ({
  value: node,
  label: node.name,
  description: node.description,
}));

export function NodeSheet({ onClose }: SheetProps): ReactNode {
  const { cluster } = useServices();
  const { status, failure } = useClusterState();
  const savedNode = useClusterNode();
  const { callsign } = useStation();
  const hasLargeText = useHasLargeText();
  const { control, handleSubmit, setError, setValue, clearErrors } = useForm({
    resolver: zodResolver(nodeFormSchema),
    defaultValues: {
      host: savedNode.host,
      port: String(savedNode.port),
      login: savedNode.login || getDefaultLogin(callsign),
      password: '',
    },
  });
  const [host, port] = useWatch({ control, name: ['host', 'port'] });
  const selectedNode = WELL_KNOWN_NODES.find(
    (node) => node.host === host && String(node.port) === port,
  );
  const isSavedNode = host === savedNode.host && port === String(savedNode.port);
  const needsPassword = isSavedNode && failure?.code === 'passwordRequired';

  const selectNode = (node: ClusterNode): void => {
    setValue('host', node.host);
    setValue('port', String(node.port));
    clearErrors(['host', 'port']);
  };
  const connectToNode = handleSubmit(async (form) => {
    try {
      // A password that was typed before choosing another node must not reach that node.
      await cluster.selectNode(needsPassword ? form : { ...form, password: '' });
      cluster.connect();
      onClose();
    } catch {
      setError('password', { message: 'Couldn’t save the password on this phone. Try again.' });
    }
  });
  const disconnectFromNode = (): void => {
    cluster.disconnect();
    onClose();
  };

  return (
    <Sheet
      title="Cluster node"
      subtitle="Nodes share their spots, so any of them will do."
      onClose={onClose}
    >
      <OptionGrid
        label="Node"
        options={NODE_OPTIONS}
        value={selectedNode ?? OWN_NODE}
        onChange={selectNode}
        columnCount={hasLargeText ? 2 : 3}
      />
      {!acceptsCommands(host) && (
        <Notice text="The Reverse Beacon Network sends thousands of automatic spots an hour, and takes none from you." />
      )}
      <FieldPair>
        <FormField {...HOST_FIELD_PROPS} control={control} name="host" />
        <FormField {...PORT_FIELD_PROPS} control={control} name="port" />
      </FieldPair>
      <FormField
        {...CALLSIGN_FIELD_PROPS}
        control={control}
        name="login"
        label="Log in as"
        hint="Your callsign. Add -7 if your PC uses this node too."
        enterKeyHint="go"
        onSubmitEditing={() => void connectToNode()}
      />
      {needsPassword && (
        <FormField
          control={control}
          name="password"
          label="Password"
          hint="Telnet sends it unencrypted."
          autoCapitalize="none"
          secureTextEntry
          enterKeyHint="go"
          onSubmitEditing={() => void connectToNode()}
        />
      )}
      <Row>
        {status !== 'disconnected' && (
          <Button
            label="Disconnect"
            variant="destructive"
            isFlexible
            onPress={disconnectFromNode}
          />
        )}
        <Button label="Connect" isFlexible onPress={() => void connectToNode()} />
      </Row>
    </Sheet>
  );
}
