import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { TextField } from '../../../components/TextField';
import { useTheme } from '../../../hooks/useTheme';
import type { Icon } from '../../../models/Icon';
import type { ProjectSummary } from '../../../models/Project';

/** Any further project is reached by searching, so the sheet stays short with hundreds of them. */
const MAX_ROW_COUNT = 4;

interface ProjectPickerProps {
  projects: ProjectSummary[];
  /** Undefined selects "New project". */
  selected: ProjectSummary | undefined;
  onSelect: (project: ProjectSummary | undefined) => void;
}

/** The selected project is always listed, so that the save's destination stays visible. */
function listVisibleProjects({ projects, selected }: ProjectPickerProps, searchText: string) {
  const query = searchText.trim().toLowerCase();
  const matches = projects
    .filter(({ name }) => name.toLowerCase().includes(query))
    .slice(0, MAX_ROW_COUNT);
  const rows = selected && !matches.includes(selected) ? [...matches, selected] : matches;
  return { rows, hasMatch: matches.length > 0 };
}

export function ProjectPicker(props: ProjectPickerProps) {
  const { projects, selected, onSelect } = props;
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  const { rows, hasMatch } = listVisibleProjects(props, searchText);

  function renderOption(project: ProjectSummary | undefined, OptionIcon: Icon) {
    const isSelected = project === selected;
    return (
      <ListRow
        key={project?.id ?? 'new'}
        title={project?.name ?? 'New project'}
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        leading={<OptionIcon size={22} color={isSelected ? colors.accentText : colors.textMuted} />}
        trailing={isSelected && <Check size={22} color={colors.accentText} />}
        onPress={() => onSelect(project)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      {projects.length > MAX_ROW_COUNT ? (
        <TextField
          label="Project"
          placeholder={`Search ${projects.length} projects`}
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      ) : (
        <AppText variant="secondaryStrong" color="textMuted">
          Project
        </AppText>
      )}
      {!hasMatch && (
        <AppText variant="secondary" color="textMuted">
          No project has that name.
        </AppText>
      )}
      <View role="radiogroup" aria-label="Save to">
        <Card>
          {rows.map((project) => renderOption(project, Folder))}
          {renderOption(undefined, FolderPlus)}
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
});
