import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import {
  createStyles,
  Icon,
  RADIUS,
  SPACING,
  Text,
  TOUCH_TARGET_SIZE,
  Touchable,
  useDisclosure,
} from '../../../components';
import { formatInteger } from '../../components/format';
import { useUploadJob } from '../../hooks/useUploads';
import type { UploadService } from '../../services/uploads/UploadProvider';
import { getJobTitle, UploadSheet } from './UploadSheet';

const PHASE_ICONS = {
  sending: { glyph: CloudUpload, color: 'info' },
  offline: { glyph: CloudOff, color: 'accent' },
  failed: { glyph: CircleAlert, color: 'danger' },
  finished: { glyph: CircleCheck, color: 'success' },
} as const;

/** Stays above the list from the start of an upload until its result is dismissed. */
export function UploadBanner({ service }: { service: UploadService }): ReactNode {
  const styles = useStyles();
  const sheet = useDisclosure();
  const job = useUploadJob(service);
  if (!job) return null;
  const title = getJobTitle(service, job);
  const progress = `${formatInteger(job.uploadedCount)} of ${formatInteger(job.totalCount)}`;
  const isIncomplete = job.phase === 'finished' && job.uploadedCount < job.totalCount;
  return (
    <>
      <Touchable label={`${title}, ${progress}`} onPress={sheet.open} style={styles.banner}>
        <Icon {...PHASE_ICONS[isIncomplete ? 'failed' : job.phase]} size={18} />
        <Text variant="caption" weight="medium" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {progress}
        </Text>
        <Icon glyph={ChevronRight} color="textSecondary" size={16} />
      </Touchable>
      {sheet.isOpen && <UploadSheet jobService={service} onClose={sheet.close} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
