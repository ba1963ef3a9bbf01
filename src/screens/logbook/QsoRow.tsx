import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  createStyles,
  Icon,
  RADIUS,
  Row,
  SPACING,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import { Callsign, spellCallsign } from '../../components/Callsign';
import type { Qso } from '../../services/logbook/Qso';
import { formatUtcTime } from '../../services/logbook/utcTime';
import { STATUS_FIELDS, UPLOAD_SERVICES } from '../../services/uploads/UploadProvider';
import { describeStatus, SERVICE_NAMES } from '../uploads/uploadText';
import { formatBandAndMode, formatDay } from './qsoText';

export const STATE_COLUMN_WIDTH = 40;

const STATUS_ICONS = {
  notSent: { glyph: CircleDashed, color: 'textSecondary' },
  sent: { glyph: Check, color: 'info' },
  accepted: { glyph: CheckCheck, color: 'success' },
  rejected: { glyph: CircleAlert, color: 'danger' },
} as const;

function formatReport(report = '–'): string {
  return report.replace('-', '−');
}

interface QsoRowProps {
  qso: Qso;
  /** Shows the date in place of the time, for a list without day headings. */
  hasDate: boolean;
  /** undefined outside the selection mode. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function QsoRow({ qso, hasDate, isSelected, ...pressProps }: QsoRowProps): ReactNode {
  const styles = useStyles();
  const timeText = hasDate ? formatDay(qso.startAt) : formatUtcTime(qso.startAt).slice(0, 5);
  const details = [timeText, qso.country, qso.name].filter(Boolean).join(' · ');
  const reports = `${formatReport(qso.rstSent)} / ${formatReport(qso.rstRcvd)}`;
  const statuses = UPLOAD_SERVICES.map((service) =>
    describeStatus(service, qso[STATUS_FIELDS[service]]),
  );
  return (
    <Touchable
      {...pressProps}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={[
        spellCallsign(qso.call),
        formatBandAndMode(qso),
        details,
        reports,
        qso.state,
        ...statuses,
      ]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
    >
      {isSelected !== undefined && (
        <Icon
          glyph={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textSecondary'}
          size={22}
        />
      )}
      <Column gap="xs" isFlexible>
        <Row>
          <Row isFlexible isWrapping style={styles.identity}>
            <Callsign call={qso.call} />
            <Tag text={formatBandAndMode(qso)} />
          </Row>
          <Text variant="caption" isTabular numberOfLines={1} style={styles.reports}>
            {reports}
          </Text>
          <Text
            variant="caption"
            isMono
            color={qso.state ? 'text' : 'textSecondary'}
            align="right"
            numberOfLines={1}
            style={styles.state}
          >
            {qso.state ?? '–'}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.details}>
            {details}
          </Text>
          {UPLOAD_SERVICES.map((service) => {
            const { glyph, color } = STATUS_ICONS[qso[STATUS_FIELDS[service]]];
            return (
              <Row key={service} gap="xs">
                <Icon glyph={glyph} color={color} size={13} />
                <Text variant="label" color={color}>
                  {SERVICE_NAMES[service]}
                </Text>
              </Row>
            );
          })}
        </Row>
      </Column>
    </Touchable>
  );
}

/** Holds the place of a row while its page loads. */
export function QsoRowSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <Column isFlexible>
        <View style={[styles.skeletonLine, { width: '40%' }]} />
        <View style={[styles.skeletonLine, { width: '55%' }]} />
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  identity: { rowGap: 0 },
  reports: { maxWidth: '40%' },
  state: { width: STATE_COLUMN_WIDTH },
  details: { flex: 1 },
  skeletonLine: { height: 14, borderRadius: RADIUS.tag, backgroundColor: colors.surfaceRaised },
}));
