import { FlashList } from '@shopify/flash-list';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  DetailScreen,
  EmptyState,
  IconButton,
  Notice,
  SPACING,
  SwitchRow,
  useToast,
} from '../../../components';
import { useEpochMs } from '../../hooks/useClock';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useAlerts } from '../../hooks/useSpots';
import type { Alert } from '../../services/spots/Alerts';
import type { RootScreenProps } from '../root/routes';
import { AlertSheet, SAVE_FAILURE_MESSAGE } from './AlertSheet';

const AGE_RESOLUTION_MS = 10_000;
const ALERT_RULES =
  'An alert fires for cluster spots and for your own FT8, FT4 and PSK decodes, once per call and band in 10 minutes. In the background, alerts need a connected radio to keep Fardial running.';

function describeLastHit({ lastHitAt, lastHitCall }: Alert, nowMs: number): string {
  if (!lastHitAt) return 'No hit yet';
  const isRecent = nowMs - Date.parse(lastHitAt) < 60_000;
  const age = isRecent ? 'just now' : formatDistanceStrict(lastHitAt, nowMs, { addSuffix: true });
  return `Last hit ${age}: ${lastHitCall}`;
}

export function AlertsScreen({ navigation }: RootScreenProps<'Alerts'>): ReactNode {
  const { permissions } = useServices().platform;
  const alerts = useAlerts();
  const nowMs = useEpochMs(AGE_RESOLUTION_MS);
  const [isGranted, requestPermission] = useNotificationPermission();
  const [editor, setEditor] = useState<{ alert?: Alert }>();

  const allowNotifications = async (): Promise<void> => {
    if (!(await requestPermission())) permissions.openSystemSettings();
  };
  const addButton = <Button label="Add alert" icon={Plus} onPress={() => setEditor({})} />;
  const permissionCard = (
    <Card style={styles.permissionCard}>
      <Notice
        severity="warning"
        text="Notifications are off. You’ll still get a banner and a highlight while Fardial is open."
      />
      <Button
        label="Allow notifications"
        variant="secondary"
        isCompact
        onPress={() => void allowNotifications()}
      />
    </Card>
  );

  return (
    <DetailScreen
      title="Alerts"
      onBack={navigation.goBack}
      footer={alerts.length > 0 ? addButton : undefined}
    >
      {alerts.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No alerts yet"
          message="Add the calls that you want most. Fardial tells you when the cluster spots one or your radio decodes it."
        >
          {addButton}
        </EmptyState>
      ) : (
        <FlashList
          data={alerts}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AlertRow alert={item} nowMs={nowMs} onEdit={() => setEditor({ alert: item })} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={isGranted === false ? permissionCard : null}
          ListFooterComponent={
            <View style={styles.rules}>
              <Notice text={ALERT_RULES} />
            </View>
          }
        />
      )}
      {editor && (
        <AlertSheet
          alert={editor.alert}
          onSaved={() => void requestPermission()}
          onClose={() => setEditor(undefined)}
        />
      )}
    </DetailScreen>
  );
}

function AlertRow({
  alert,
  nowMs,
  onEdit,
}: {
  alert: Alert;
  nowMs: number;
  onEdit: () => void;
}): ReactNode {
  const { alerts } = useServices();
  const showToast = useToast();
  const setEnabled = (enabled: boolean): void => {
    try {
      alerts.updateAlert(alert.id, { enabled });
    } catch {
      showToast(SAVE_FAILURE_MESSAGE, 'error');
    }
  };
  return (
    <Card style={styles.row}>
      <Column isFlexible>
        <SwitchRow
          label={alert.callPattern}
          description={describeLastHit(alert, nowMs)}
          isOn={alert.enabled}
          onChange={setEnabled}
        />
      </Column>
      <IconButton
        label={`Edit ${alert.callPattern}`}
        icon={Pencil}
        shape="plain"
        color="textSecondary"
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  permissionCard: { marginBottom: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  rules: { paddingTop: SPACING.sm },
});
