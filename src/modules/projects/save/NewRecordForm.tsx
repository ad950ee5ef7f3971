import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { FailureBanner } from '../forms/FailureBanner';
import { NAME_RULE } from '../forms/textRules';
import { ValidatedField } from '../forms/ValidatedField';
import { ProjectPicker } from './ProjectPicker';
import { type NewRecordOptions, useNewRecordForm } from './useNewRecordForm';

export function NewRecordForm(options: NewRecordOptions) {
  const form = useNewRecordForm(options);
  const { projectsQuery, projects, selectedProject, wasSubmitted } = form;
  const [hasPickedProject, setHasPickedProject] = useState(false);
  useDiscardGuard(form.hasTypedText);

  return (
    <>
      <ValidatedField
        label="Calculation name"
        rule={NAME_RULE}
        value={form.name}
        wasSubmitted={wasSubmitted}
        onChangeText={form.setName}
      />
      {projects.length > 0 && (
        <ProjectPicker
          projects={projects}
          selected={selectedProject}
          onSelect={(project) => {
            setHasPickedProject(true);
            form.selectProject(project);
          }}
        />
      )}
      {projectsQuery.isError && (
        <Card>
          <ListRow
            title="Couldn't open your projects"
            titleColor="error"
            action={
              <Button label="Retry" variant="text" onPress={() => void projectsQuery.refetch()} />
            }
          />
        </Card>
      )}
      {!selectedProject && !projectsQuery.isPending && (
        <ValidatedField
          label="New project name"
          placeholder="Job or client"
          autoFocus={hasPickedProject}
          rule={NAME_RULE}
          value={form.newProjectName}
          wasSubmitted={wasSubmitted}
          onChangeText={form.setNewProjectName}
          onSubmitEditing={form.submit}
        />
      )}
      {form.error && <FailureBanner error={form.error} />}
      <Button label="Save calculation" isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}
