import { useState } from 'react';

import type { ProjectSummary } from '../../../models/Project';
import { useProject, useProjects } from '../data/queries';
import { findTextError, NAME_RULE } from '../forms/textRules';
import { useSubmission } from '../forms/useSubmission';
import { suggestName } from './suggestName';
import type { SaveActions } from './useSaveActions';

export interface NewRecordOptions {
  /** The suggested name, before it is numbered. */
  baseName: string;
  /** Preselected instead of the most recently updated project. */
  preferredProjectId: string | undefined;
  createRecord: SaveActions['createRecord'];
}

const NEW_PROJECT = Symbol('new project');

export function useNewRecordForm({ baseName, preferredProjectId, createRecord }: NewRecordOptions) {
  const projectsQuery = useProjects();
  const [choice, setChoice] = useState<string | typeof NEW_PROJECT | undefined>(preferredProjectId);
  const [typedName, setTypedName] = useState<string>();
  const [newProjectName, setNewProjectName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // Saving changes the lists. These are the ones shown from then on, while the sheet slides away.
  const [submitted, setSubmitted] = useState<{ projects: ProjectSummary[]; name: string }>();

  const projects = submitted?.projects ?? projectsQuery.data ?? [];
  const selectedProject =
    choice === NEW_PROJECT ? undefined : (projects.find(({ id }) => id === choice) ?? projects[0]);
  const takenNames = useProject(selectedProject?.id).data?.records.map(({ name }) => name) ?? [];
  const name = submitted?.name ?? typedName ?? suggestName(baseName, takenNames);

  const submission = useSubmission(async () => {
    setSubmitted({ projects, name });
    try {
      await (selectedProject
        ? createRecord({ projectId: selectedProject.id }, selectedProject.name, name)
        : createRecord({ newProjectName }, newProjectName.trim(), name));
    } catch (error) {
      setSubmitted(undefined);
      throw error;
    }
  });

  function submit() {
    setWasSubmitted(true);
    const names = selectedProject ? [name] : [name, newProjectName];
    if (!names.some((text) => findTextError(NAME_RULE, text))) submission.submit();
  }

  return {
    projectsQuery,
    projects,
    selectedProject,
    selectProject: (project: ProjectSummary | undefined) => setChoice(project?.id ?? NEW_PROJECT),
    name,
    setName: setTypedName,
    newProjectName,
    setNewProjectName(text: string) {
      // A list that loads after a retry must not replace the project being named.
      setChoice(NEW_PROJECT);
      setNewProjectName(text);
    },
    hasTypedText: typedName !== undefined || newProjectName !== '',
    wasSubmitted,
    submit,
    isBusy: submission.isPending || projectsQuery.isPending,
    error: submission.error,
  };
}
