import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { PRINT_FAILED_MESSAGE, SHARE_FAILED_MESSAGE } from '../../constants/documentMessages';
import { PAPER_SIZES } from '../../constants/paper';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { SheetSource } from '../../models/CutSheet';
import type { PaperSize } from '../../models/Services';
import { createFileName } from './createFileName';
import { renderCutSheet } from './cutSheet/renderCutSheet';
import { TemplateList } from './TemplateList';
import { useDocumentTask } from './useDocumentTask';

const PAPER_OPTIONS = (['letter', 'a4'] as const).map((value) => ({
  value,
  label: PAPER_SIZES[value].label,
}));

interface DocumentSheetProps {
  source: SheetSource;
  isOpen: boolean;
  onClose: () => void;
}

function DocumentOptions({ source, onClose }: Omit<DocumentSheetProps, 'isOpen'>) {
  const { documents } = useServices();
  const { settings } = useSettings();
  const [paperSize, setPaperSize] = useState<PaperSize>(
    settings.unitSystem === 'metric' ? 'a4' : 'letter',
  );
  const tasks = useDocumentTask(onClose);
  useAnnouncement(tasks.failureMessage);

  function buildDocument() {
    return { html: renderCutSheet(source, { settings, paperSize, date: new Date() }), paperSize };
  }

  const printTask = {
    id: 'print',
    failureMessage: PRINT_FAILED_MESSAGE,
    run: () => documents.printHtml(buildDocument()),
  };
  const shareTask = {
    id: 'share',
    failureMessage: SHARE_FAILED_MESSAGE,
    run: () =>
      documents.shareHtmlAsPdf({
        ...buildDocument(),
        name: createFileName(source.title, 'cut sheet'),
      }),
  };

  return (
    <>
      <AppText variant="secondary" color="textMuted">
        {source.records.length > 1
          ? `All ${source.records.length} calculations with their notes, and one lumber order for the whole project.`
          : 'The inputs, the drawing and every number, black on white for the saw table.'}
      </AppText>
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paperSize}
        onChange={setPaperSize}
      />
      {tasks.failureMessage !== undefined && (
        <AppText role="alert" variant="secondaryStrong" color="error">
          {tasks.failureMessage}
        </AppText>
      )}
      <View style={styles.buttons}>
        <Button
          label="Print"
          variant="secondary"
          icon={Printer}
          isBusy={tasks.pendingId === printTask.id}
          onPress={() => tasks.runTask(printTask)}
          style={styles.button}
        />
        <Button
          label="Share PDF"
          icon={Share}
          isBusy={tasks.pendingId === shareTask.id}
          onPress={() => tasks.runTask(shareTask)}
          style={styles.button}
        />
      </View>
      <TemplateList source={source} paperSize={paperSize} tasks={tasks} />
    </>
  );
}

/** Prints or shares the cut sheet of `source`, and a curve's full-size templates. */
export function DocumentSheet({ source, isOpen, onClose }: DocumentSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Cut sheet">
      <DocumentOptions source={source} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
