import FolderOpen from 'lucide-react-native/icons/folder-open';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CalcRecord } from '../../../models/CalcRecord';
import type { ProjectSummary } from '../../../models/Project';
import { CardList } from '../CardList';
import { describeProject } from '../wording';
import { RecordCard } from './RecordCard';
import type { RecordSheetName } from './RecordSheets';

interface RecordListProps {
  project: ProjectSummary;
  records: CalcRecord[];
  onOpenSheet: (sheetName: RecordSheetName, record: CalcRecord) => void;
}

export function RecordList({ project, records, onOpenSheet }: RecordListProps) {
  const navigation = useAppNavigation();

  if (records.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={FolderOpen}
          title="No calculations yet"
          message="Calculate a roof, tap Save and pick this project."
          action={{
            label: 'Choose a calculator',
            onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
          }}
        />
      </ScreenScrollView>
    );
  }

  return (
    <CardList
      items={records}
      header={
        <AppText variant="secondary" color="textMuted" style={styles.summary}>
          {describeProject(project)}
        </AppText>
      }
      renderCard={(record) => (
        <RecordCard
          record={record}
          onOpen={() =>
            navigation.navigate('Calculator', {
              calculatorId: record.calculatorId,
              recordId: record.id,
            })
          }
          onOpenMenu={() => onOpenSheet('menu', record)}
          onOpenNote={() => onOpenSheet('note', record)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
