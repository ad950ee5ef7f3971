import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { ProjectSummary } from '../../../models/Project';
import { IconTile } from '../IconTile';
import { describeProject, formatRecordCount, formatRelativeDate } from '../wording';

interface ProjectCardProps {
  project: ProjectSummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ProjectCard({ project, onOpen, onOpenMenu }: ProjectCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <ListRow
        title={project.name}
        subtitle={`${formatRecordCount(project.recordCount)} · ${formatRelativeDate(project.updatedAt)}`}
        accessibilityLabel={`${project.name}, ${describeProject(project)}`}
        leading={!isLargeText && <IconTile icon={Folder} />}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        action={
          <IconButton icon={Ellipsis} label={`Options for ${project.name}`} onPress={onOpenMenu} />
        }
      />
    </Card>
  );
}
