import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Row, SPACING, Text } from '../../../components';
import { TransmitBar } from '../../components/transmit/TransmitBar';
import { useConnection } from '../../hooks/useConnection';
import { useIsOnAir } from '../../hooks/useTransmit';
import { LinkChip } from '../connection/LinkChip';

export function OperateHeader(): ReactNode {
  const navigation = useNavigation();
  const profile = useConnection((state) => state.profile);
  const isLost = useConnection((state) => state.link === 'lost');
  const isOnAir = useIsOnAir();
  return (
    <Row gap="none" style={styles.header}>
      <IconButton
        label="Back to radios"
        icon={ChevronLeft}
        shape="plain"
        color="textSecondary"
        onPress={navigation.goBack}
      />
      <Text role="heading" weight="semibold" numberOfLines={1} style={styles.title}>
        {profile?.name}
        {profile?.name !== profile?.model && (
          <Text variant="caption" color="textSecondary">{`  ${profile?.model}`}</Text>
        )}
      </Text>
      {isOnAir && !isLost ? <TransmitBar isCompact /> : <LinkChip />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: SPACING.lg },
  title: { flex: 1, marginRight: SPACING.sm },
});
