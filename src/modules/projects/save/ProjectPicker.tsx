import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { useTheme } from '../../../hooks/useTheme';
import type { ProjectSummary } from '../../../models/Project';
import { ProjectOption } from './ProjectOption';

/** With more projects the picker starts collapsed, so that Save shows on a small phone. */
const MAX_COLLAPSED_COUNT = 2;
const MAX_MATCH_COUNT = 8;

interface ProjectPickerProps {
  projects: ProjectSummary[];
  /** Undefined selects "New project". */
  selected: ProjectSummary | undefined;
  onSelect: (project: ProjectSummary | undefined) => void;
}

function searchProjects(projects: ProjectSummary[], searchText: string): ProjectSummary[] {
  const query = searchText.trim().toLowerCase();
  return projects.filter(({ name }) => name.toLowerCase().includes(query));
}

function describeMatches(matchCount: number): string | undefined {
  if (matchCount === 0) return 'No project has that name.';
  if (matchCount <= MAX_MATCH_COUNT) return undefined;
  return `Showing the latest ${MAX_MATCH_COUNT} of ${matchCount}. Type to find the others.`;
}

export function ProjectPicker({ projects, selected, onSelect }: ProjectPickerProps) {
  const { colors } = useTheme();
  /** Undefined while the picker is collapsed. */
  const [searchText, setSearchText] = useState<string>();
  const matches = searchText === undefined ? undefined : searchProjects(projects, searchText);
  const hint = matches && describeMatches(matches.length);
  const isCollapsible = projects.length > MAX_COLLAPSED_COUNT;

  function listRows(): ProjectSummary[] {
    if (!isCollapsible) return projects;
    if (!matches) return selected ? [selected] : projects.slice(0, 1);
    const rows = matches.slice(0, MAX_MATCH_COUNT);
    // The selected project stays listed, because Save would go to it.
    return selected && !rows.includes(selected) ? [...rows, selected] : rows;
  }

  function selectProject(project: ProjectSummary | undefined) {
    Keyboard.dismiss();
    setSearchText(undefined);
    onSelect(project);
  }

  return (
    <View style={styles.picker}>
      {searchText === undefined ? (
        <AppText variant="secondaryStrong" color="textMuted">
          Project
        </AppText>
      ) : (
        <TextField
          label="Find a project"
          placeholder="Name"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
      <Card>
        {listRows().map((project) => (
          <ProjectOption
            key={project.id}
            name={project.name}
            icon={Folder}
            isSelected={project === selected}
            onPress={() => selectProject(project)}
          />
        ))}
        {isCollapsible && !matches && (
          <ListRow
            title="Another project"
            leading={<Folders size={22} color={colors.textMuted} />}
            trailing={<ChevronDown size={22} color={colors.textMuted} />}
            onPress={() => setSearchText('')}
          />
        )}
        <ProjectOption
          name="New project"
          icon={FolderPlus}
          isSelected={!selected}
          onPress={() => selectProject(undefined)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
});
