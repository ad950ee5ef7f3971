import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../../hooks/useServices';
import type { Repo } from '../../../models/Repo';

const ROOT_KEY = 'projects';

export function useProjects() {
  const { repo } = useServices();
  return useQuery({ queryKey: [ROOT_KEY, 'list'], queryFn: () => repo.listProjects() });
}

async function loadProject(repo: Repo, projectId: string) {
  const project = await repo.findProject(projectId);
  const records = await repo.listRecords(projectId);
  return project && { project: { ...project, recordCount: records.length }, records };
}

/** `data` is null for a deleted project. Without `projectId`, nothing is loaded. */
export function useProject(projectId: string | undefined) {
  const { repo } = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'project', projectId],
    queryFn: projectId === undefined ? skipToken : () => loadProject(repo, projectId),
    gcTime: 0,
  });
}

/** `data` is null for a deleted record. Without `recordId`, nothing is loaded. */
export function useRecord(recordId: string | undefined) {
  const { repo } = useServices();
  return useQuery({
    queryKey: [ROOT_KEY, 'record', recordId],
    queryFn: recordId === undefined ? skipToken : () => repo.findRecord(recordId),
    // A form is filled from the first value that it receives, so that value must not be cached.
    gcTime: 0,
  });
}

/** Returns the function that runs a write and resolves once every project query shows it. */
export function useProjectWriter() {
  const { repo } = useServices();
  const queryClient = useQueryClient();
  return async function runWrite<Result>(write: (repo: Repo) => Promise<Result>): Promise<Result> {
    const result = await write(repo);
    await queryClient.invalidateQueries({ queryKey: [ROOT_KEY], refetchType: 'all' });
    return result;
  };
}
