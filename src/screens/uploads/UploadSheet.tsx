import { type ReactNode, useState } from 'react';
import { SegmentedControl, Sheet, type SheetProps } from '../../../components';
import { useUploadJob } from '../../hooks/useUploads';
import type { QsoFilter } from '../../services/logbook/qsoQuery';
import {
  STATUS_FIELDS,
  UPLOAD_SERVICES,
  type UploadService,
} from '../../services/uploads/UploadProvider';
import type { UploadJob } from '../../services/uploads/UploadQueue';
import { UploadConfirmation } from './UploadConfirmation';
import { UploadJobStatus } from './UploadJobStatus';
import { SERVICE_NAMES } from './uploadText';

const SERVICE_OPTIONS = UPLOAD_SERVICES.map((value) => ({ value, label: SERVICE_NAMES[value] }));

export function getJobTitle(service: UploadService, { phase }: UploadJob): string {
  const name = SERVICE_NAMES[service];
  return {
    sending: `Uploading to ${name}`,
    offline: `${name} upload: offline`,
    failed: `${name} upload stopped`,
    finished: `${name} upload finished`,
  }[phase];
}

interface UploadSheetProps extends SheetProps {
  /** Without it, the upload is of every QSO that has not been sent. */
  selection?: QsoFilter;
  /** Opens on the progress or result of this service's upload. */
  jobService?: UploadService;
}

export function UploadSheet({ selection, jobService, onClose }: UploadSheetProps): ReactNode {
  const [service, setService] = useState(jobService ?? 'lotw');
  const [isFollowingJob, setIsFollowingJob] = useState(jobService !== undefined);
  const latestJob = useUploadJob(service);
  const job = isFollowingJob || latestJob?.phase !== 'finished' ? latestJob : undefined;
  const confirmationTitle = selection ? 'Upload selected QSOs' : 'Upload pending QSOs';
  return (
    <Sheet
      title={job ? getJobTitle(service, job) : confirmationTitle}
      subtitle={job && `${job.callsign} · ${job.locator}`}
      onClose={onClose}
    >
      {!isFollowingJob && (
        <SegmentedControl
          label="Service"
          options={SERVICE_OPTIONS}
          value={service}
          onChange={setService}
        />
      )}
      {job ? (
        <UploadJobStatus service={service} job={job} onClose={onClose} />
      ) : (
        <UploadConfirmation
          service={service}
          filter={selection ?? { [STATUS_FIELDS[service]]: 'notSent' }}
          onStart={() => setIsFollowingJob(true)}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
