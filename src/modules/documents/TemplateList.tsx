import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SHARE_FAILED_MESSAGE } from '../../constants/documentMessages';
import { MAX_TEMPLATE_PAGE_COUNT } from '../../constants/paper';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import type { SheetSource } from '../../models/CutSheet';
import type { PaperSize } from '../../models/Services';
import type { UnitSystem } from '../../models/Settings';
import type { TiledTemplate } from '../../models/Template';
import { calculate, listTemplates } from '../calculators';
import { createFileName } from './createFileName';
import { tileDrawing } from './template/tileDrawing';
import { writeTemplatePdf } from './template/writeTemplatePdf';
import type { DocumentTasks } from './useDocumentTask';

/** A project of several records has none: its templates are shared from each record. */
function tileTemplates({ records }: SheetSource, paperSize: PaperSize, unitSystem: UnitSystem) {
  const [record, secondRecord] = records;
  const calculation = record && !secondRecord ? calculate({ ...record, unitSystem }) : undefined;
  if (calculation?.status !== 'ok') return [];
  return listTemplates(calculation).map(({ label, drawing }): TiledTemplate => ({
    calculation,
    label,
    drawing,
    layout: tileDrawing(drawing, paperSize),
  }));
}

function TemplateRow(props: { template: TiledTemplate; title: string; tasks: DocumentTasks }) {
  const { template, title, tasks } = props;
  const { colors } = useTheme();
  const { documents } = useServices();
  const { settings } = useSettings();
  const { label, layout } = template;

  if (layout.pageCount > MAX_TEMPLATE_PAGE_COUNT) {
    return (
      <ListRow
        title={label}
        titleColor="textMuted"
        subtitle={`${layout.pageCount} pages is over the limit of ${MAX_TEMPLATE_PAGE_COUNT}. Lay it out from the table instead.`}
      />
    );
  }

  const shareTask = {
    id: label,
    failureMessage: SHARE_FAILED_MESSAGE,
    run: () =>
      documents.shareFile({
        name: createFileName(`${title} ${label}`, 'template'),
        mimeType: 'application/pdf',
        contents: writeTemplatePdf(template, settings),
      }),
  };
  return (
    <ListRow
      title={label}
      subtitle={`${layout.pageCount} pages, printed at 100%`}
      accessibilityLabel={`Share template: ${label}, ${layout.pageCount} pages`}
      trailing={
        tasks.pendingId === label ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Share size={22} color={colors.accentText} />
        )
      }
      onPress={() => tasks.runTask(shareTask)}
    />
  );
}

interface TemplateListProps {
  source: SheetSource;
  paperSize: PaperSize;
  tasks: DocumentTasks;
}

export function TemplateList({ source, paperSize, tasks }: TemplateListProps) {
  const { unitSystem } = useSettings().settings;
  const templates = useMemo(
    () => tileTemplates(source, paperSize, unitSystem),
    [source, paperSize, unitSystem],
  );
  if (templates.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Full-size templates" style={styles.header} />
      <Card>
        {templates.map((template) => (
          <TemplateRow
            key={template.label}
            template={template}
            title={source.title}
            tasks={tasks}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});
