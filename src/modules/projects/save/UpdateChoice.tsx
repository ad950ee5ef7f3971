import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Save from 'lucide-react-native/icons/save';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useTheme } from '../../../hooks/useTheme';
import { FailureBanner } from '../forms/FailureBanner';
import { useSubmission } from '../forms/useSubmission';

interface UpdateChoiceProps {
  recordName: string;
  onUpdate: () => Promise<void>;
  onSaveAsNew: () => void;
}

/** The first step of saving a calculation that was opened from a record. */
export function UpdateChoice({ recordName, onUpdate, onSaveAsNew }: UpdateChoiceProps) {
  const { colors } = useTheme();
  const { submit, error } = useSubmission(onUpdate);
  return (
    <>
      <Card>
        <ListRow
          title={`Update “${recordName}”`}
          subtitle="Replaces its saved inputs with these"
          leading={<Save size={22} color={colors.accentText} />}
          onPress={submit}
        />
        <ListRow
          title="Save as new"
          subtitle="Leaves the saved one unchanged"
          leading={<CopyPlus size={22} color={colors.accentText} />}
          onPress={onSaveAsNew}
        />
      </Card>
      {error && <FailureBanner error={error} />}
    </>
  );
}
