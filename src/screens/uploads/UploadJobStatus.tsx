import type { ReactNode } from 'react';
import { Button, Column, Grid, Notice, ProgressBar, Row, Text } from '../../../components';
import { formatInteger } from '../../components/format';
import { useServices } from '../../hooks/useServices';
import { useUploadProblems } from '../../hooks/useUploads';
import type { UploadService } from '../../services/uploads/UploadProvider';
import type { UploadJob } from '../../services/uploads/UploadQueue';
import { CountTile } from '../logbook/CountTile';
import { describeUploadFailure } from './uploadText';

const MAX_CALLS_PER_REASON = 6;

function UploadProblems({ service }: { service: UploadService }): ReactNode {
  const problems = useUploadProblems(service);
  return [...new Set(problems.map(({ reason }) => reason))].map((reason) => {
    const calls = problems.filter((problem) => problem.reason === reason).map(({ call }) => call);
    return (
      <Column key={reason} gap="none">
        <Text variant="caption" isMono weight="bold">
          {calls.slice(0, MAX_CALLS_PER_REASON).join(' ')}
          {calls.length > MAX_CALLS_PER_REASON && ' …'}
        </Text>
        <Text variant="caption" color="textSecondary">
          {reason}
        </Text>
      </Column>
    );
  });
}

export function UploadJobStatus({
  service,
  job,
  onClose,
}: {
  service: UploadService;
  job: UploadJob;
  onClose: () => void;
}): ReactNode {
  const queue = useServices().uploadQueues[service];
  const { phase, failure, totalCount, uploadedCount, rejectedCount } = job;
  const doneCount = uploadedCount + rejectedCount;
  const dismissJob = (): void => {
    onClose();
    queue.dismissJob();
  };
  return (
    <>
      <Grid columnCount={3}>
        <CountTile label="Uploaded" count={uploadedCount} color="success" />
        <CountTile label="Rejected" count={rejectedCount} color="danger" />
        <CountTile
          label={phase === 'sending' || phase === 'offline' ? 'Waiting' : 'Not sent'}
          count={totalCount - doneCount}
        />
      </Grid>
      {phase === 'sending' && (
        <ProgressBar
          label={`Uploaded ${formatInteger(doneCount)} of ${formatInteger(totalCount)}`}
          fraction={doneCount / totalCount}
        />
      )}
      {phase === 'offline' && (
        <Notice
          severity="warning"
          text="You’re offline. The upload continues by itself when the Internet is back, also after a restart."
        />
      )}
      {failure && <Notice severity="error" text={describeUploadFailure(service, failure)} />}
      {phase === 'finished' && uploadedCount < totalCount && <UploadProblems service={service} />}
      {phase === 'finished' && service === 'lotw' && uploadedCount > 0 && (
        <Notice text="LoTW takes a while to process an upload. “Check LoTW” in the logbook’s menu then marks the QSOs as accepted." />
      )}
      {phase === 'finished' ? (
        <Button label="Done" onPress={dismissJob} />
      ) : (
        <Row>
          <Button label="Cancel upload" variant="secondary" isFlexible onPress={dismissJob} />
          {phase === 'failed' && failure !== 'stationChanged' && (
            <Button label="Try again" isFlexible onPress={() => queue.resumeUpload()} />
          )}
        </Row>
      )}
    </>
  );
}
