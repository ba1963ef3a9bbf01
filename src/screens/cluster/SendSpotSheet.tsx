import { zodResolver } from '@hookform/resolvers/zod';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  Button,
  Card,
  FormField,
  Grid,
  Notice,
  Row,
  Sheet,
  type SheetProps,
  Text,
  useColors,
} from '../../../components';
import { Callsign } from '../../components/Callsign';
import { CALLSIGN_FIELD_PROPS } from '../../components/fieldProps';
import { useHasSession } from '../../hooks/useConnection';
import { usePendingCall } from '../../hooks/useQuickLog';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useClusterNode, useClusterState } from '../../hooks/useSpots';
import { acceptsCommands } from '../../services/spots/cluster/clusterNodes';
import {
  formatKilohertz,
  MAX_QUEUE_MINUTES,
  type OutgoingSpot,
  outgoingSpotFormSchema,
} from '../../services/spots/cluster/SpotOutbox';

export function SendSpotSheet({ onClose }: SheetProps): ReactNode {
  const { host } = useClusterNode();
  const hasSession = useHasSession();
  const frequencyHz = useRadioState((state) => state.frequencyHz);
  const [unconfirmedSpot, setUnconfirmedSpot] = useState<OutgoingSpot>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(outgoingSpotFormSchema),
    defaultValues: {
      call: usePendingCall() ?? '',
      kilohertz: hasSession ? formatKilohertz(frequencyHz) : '',
      comment: '',
    },
  });
  const reviewSpot = handleSubmit((spot) => {
    Keyboard.dismiss();
    setUnconfirmedSpot(spot);
  });

  if (unconfirmedSpot) {
    return (
      <Sheet title="Send this spot?" onClose={onClose}>
        <Confirmation
          spot={unconfirmedSpot}
          onEdit={() => setUnconfirmedSpot(undefined)}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Send a spot"
      subtitle="Tell other operators about a station that you hear."
      onClose={onClose}
    >
      <Grid columnCount={2}>
        <FormField {...CALLSIGN_FIELD_PROPS} control={control} name="call" />
        <FormField
          control={control}
          name="kilohertz"
          label="Frequency in kHz"
          isMono
          inputMode="decimal"
        />
      </Grid>
      <FormField
        control={control}
        name="comment"
        label="Comment"
        placeholder="Optional, like “up 2”"
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={() => void reviewSpot()}
      />
      {!acceptsCommands(host) && (
        <Notice
          severity="warning"
          text="The Reverse Beacon Network takes no spots. Connect to another node to send one."
        />
      )}
      <Button
        label="Review"
        isDisabled={!acceptsCommands(host)}
        onPress={() => void reviewSpot()}
      />
    </Sheet>
  );
}

interface ConfirmationProps extends SheetProps {
  spot: OutgoingSpot;
  onEdit: () => void;
}

function Confirmation({ spot, onEdit, onClose }: ConfirmationProps): ReactNode {
  const { spotOutbox } = useServices();
  const { login } = useClusterNode();
  const { status } = useClusterState();
  const sendSpot = (): void => {
    spotOutbox.sendSpot(spot);
    onClose();
  };
  return (
    <>
      <Card style={{ backgroundColor: useColors().surfaceRaised }}>
        <Row justify="space-between" isWrapping>
          <Callsign call={spot.call} variant="heading" />
          <Text variant="subheading">{formatKilohertz(spot.freqHz)} kHz</Text>
        </Row>
        {spot.comment !== '' && <Text color="textSecondary">{spot.comment}</Text>}
      </Card>
      <Notice
        text={`It goes to every cluster in the world, signed ${login}, and can’t be taken back.`}
      />
      {status !== 'connected' && (
        <Notice
          severity="warning"
          text={`The cluster is offline. The spot is sent if it is back within ${MAX_QUEUE_MINUTES} minutes.`}
        />
      )}
      <Grid columnCount={2}>
        <Button label="Edit" variant="secondary" onPress={onEdit} />
        <Button label="Send spot" icon={Send} onPress={sendSpot} />
      </Grid>
    </>
  );
}
