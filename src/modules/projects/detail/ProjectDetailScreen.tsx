import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderX from 'lucide-react-native/icons/folder-x';

import { BackHeader } from '../../../components/BackHeader';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import type { CalcRecord } from '../../../models/CalcRecord';
import type { ProjectSummary } from '../../../models/Project';
import type { ProjectsStackParamList } from '../../../models/routes';
import { useProject } from '../data/queries';
import { useSheetSelection } from '../forms/useSheetSelection';
import { type ProjectSheetName, ProjectSheets } from '../ProjectSheets';
import { QueryStatus } from '../QueryStatus';
import { CutSheetButton } from './CutSheetButton';
import { RecordList } from './RecordList';
import { type RecordSheetName, RecordSheets } from './RecordSheets';

type ProjectDetailScreenProps = NativeStackScreenProps<ProjectsStackParamList, 'ProjectDetail'>;

export function ProjectDetailScreen({ route, navigation }: ProjectDetailScreenProps) {
  const query = useProject(route.params.projectId);
  const projectSelection = useSheetSelection<ProjectSummary, ProjectSheetName>();
  const recordSelection = useSheetSelection<CalcRecord, RecordSheetName>();
  const { project, records } = query.data ?? {};
  const showProjectList = () => navigation.popTo('ProjectList');

  function renderBody() {
    if (!query.isSuccess) return <QueryStatus query={query} subject="this project" />;
    if (query.data) return <RecordList {...query.data} onOpenSheet={recordSelection.openSheet} />;
    return (
      <ScreenScrollView>
        <EmptyState
          icon={FolderX}
          message="This project has been deleted."
          action={{ label: 'Back to projects', onPress: showProjectList }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <BackHeader
        title={project?.name ?? 'Project'}
        actions={
          project && (
            <>
              {records && records.length > 0 && (
                <CutSheetButton title={project.name} records={records} />
              )}
              <IconButton
                icon={Ellipsis}
                label="Project options"
                onPress={() => projectSelection.openSheet('menu', project)}
              />
            </>
          )
        }
      />
      {renderBody()}
      <ProjectSheets selection={projectSelection} onDelete={showProjectList} />
      <RecordSheets selection={recordSelection} />
    </Screen>
  );
}
