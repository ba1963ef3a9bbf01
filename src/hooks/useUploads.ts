import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { QsoFilter } from '../services/logbook/qsoQuery';
import type { Station } from '../services/settings/settings';
import type { LotwState } from '../services/uploads/lotw/LotwAccount';
import type { UploadService } from '../services/uploads/UploadProvider';
import type { UploadJob } from '../services/uploads/UploadQueue';
import type { UploadPlan, UploadProblem } from '../services/uploads/UploadTable';
import { useLogQuery } from './useLogQuery';
import { useServices } from './useServices';

export function useLotwAccount(): LotwState {
  return useStore(useServices().lotwAccount.store);
}

export function useQrzStation(): Station | undefined {
  return useStore(useServices().qrzLogbook.store).station;
}

export function useUploadJob(service: UploadService): UploadJob | undefined {
  return useStore(useServices().uploadQueues[service].store).job;
}

export function useUploadPlan(
  service: UploadService,
  filter: QsoFilter,
): UseQueryResult<UploadPlan> {
  const queue = useServices().uploadQueues[service];
  return useLogQuery({
    queryKey: ['uploadPlan', service, filter, useLotwAccount(), useQrzStation()],
    queryFn: () => queue.planUpload(filter),
    gcTime: 0,
  });
}

export function useUploadProblems(service: UploadService, filter?: QsoFilter): UploadProblem[] {
  const queue = useServices().uploadQueues[service];
  return (
    useLogQuery({
      queryKey: ['uploadProblems', service, filter],
      queryFn: () => queue.listProblems(filter),
    }).data ?? []
  );
}
