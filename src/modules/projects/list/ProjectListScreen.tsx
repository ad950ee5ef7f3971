import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { IconButton } from '../../../components/IconButton';
import { LargeHeader } from '../../../components/LargeHeader';
import { Screen } from '../../../components/Screen';
import type { ProjectSummary } from '../../../models/Project';
import type { ProjectsStackParamList } from '../../../models/routes';
import { CardList } from '../CardList';
import { useProjects, useProjectWriter } from '../data/queries';
import { TextEntrySheet } from '../forms/TextEntrySheet';
import { NAME_RULE } from '../forms/textRules';
import { useSheetSelection } from '../forms/useSheetSelection';
import { type ProjectSheetName, ProjectSheets } from '../ProjectSheets';
import { QueryStatus } from '../QueryStatus';
import { NoProjects } from './NoProjects';
import { ProjectCard } from './ProjectCard';

type ProjectListScreenProps = NativeStackScreenProps<ProjectsStackParamList, 'ProjectList'>;

export function ProjectListScreen({ navigation }: ProjectListScreenProps) {
  const query = useProjects();
  const runWrite = useProjectWriter();
  const selection = useSheetSelection<ProjectSummary, ProjectSheetName>();
  const [isCreating, setIsCreating] = useState(false);

  function renderBody() {
    if (!query.isSuccess) return <QueryStatus query={query} subject="your projects" />;
    if (query.data.length === 0) return <NoProjects />;
    return (
      <CardList
        items={query.data}
        renderCard={(project) => (
          <ProjectCard
            project={project}
            onOpen={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
            onOpenMenu={() => selection.openSheet('menu', project)}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <LargeHeader
        title="Projects"
        actions={
          <IconButton
            icon={Plus}
            label="New project"
            color="accentText"
            size={28}
            onPress={() => setIsCreating(true)}
          />
        }
      />
      {renderBody()}
      <ProjectSheets selection={selection} />
      <TextEntrySheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        title="New project"
        label="Project name"
        placeholder="Job or client"
        submitLabel="Create project"
        rule={NAME_RULE}
        onSave={(name) => runWrite((repo) => repo.createProject(name))}
      />
    </Screen>
  );
}
