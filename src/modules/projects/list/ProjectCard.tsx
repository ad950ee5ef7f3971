import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';

import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { ProjectSummary } from '../../../models/Project';
import { IconTile } from '../IconTile';
import { describeProject } from '../wording';

interface ProjectCardProps {
  project: ProjectSummary;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ProjectCard({ project, onOpen, onOpenMenu }: ProjectCardProps) {
  const isLargeText = useIsLargeText();
  const description = describeProject(project);
  return (
    <Card>
      <ListRow
        title={project.name}
        subtitle={description}
        accessibilityLabel={`${project.name}, ${description}`}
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
