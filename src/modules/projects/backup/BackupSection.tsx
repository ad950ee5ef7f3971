import { useMutation, useQueryClient } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import type { BackupReport } from './backupMessages';
import { exportBackupFile, importBackupFile } from './transferBackup';

const TRANSFERS = [
  {
    title: 'Export backup',
    subtitle: 'Projects, bookmarks and pins, in one file',
    icon: Share,
    run: exportBackupFile,
  },
  {
    title: 'Import backup',
    subtitle: 'Adds what is missing and replaces nothing',
    icon: Download,
    run: importBackupFile,
  },
];

type Transfer = (typeof TRANSFERS)[number];

export function BackupSection() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [report, setReport] = useState<BackupReport>();
  const [isReportOpen, setIsReportOpen] = useState(false);
  // The system refuses a second picker or share sheet, which a double tap would request.
  const isRunningRef = useRef(false);
  useAnnouncement(isReportOpen ? report?.message : undefined);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (transfer: Transfer) => transfer.run(services),
    onSettled: async (nextReport) => {
      isRunningRef.current = false;
      if (!nextReport) return;
      setReport(nextReport);
      setIsReportOpen(true);
      // An import also adds bookmarks and favorites, whose queries belong to other modules.
      await queryClient.invalidateQueries({ refetchType: 'all' });
    },
  });

  function startTransfer(transfer: Transfer) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(transfer);
  }

  const closeReport = () => setIsReportOpen(false);

  return (
    <>
      <SectionHeader title="Backup" />
      <Card>
        {TRANSFERS.map((transfer) => (
          <ListRow
            key={transfer.title}
            title={transfer.title}
            subtitle={transfer.subtitle}
            trailing={
              isPending && variables === transfer ? (
                <ActivityIndicator color={colors.accentText} />
              ) : (
                <transfer.icon size={22} color={colors.accentText} />
              )
            }
            onPress={() => startTransfer(transfer)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="textMuted" style={styles.footnote}>
        Your projects are stored on this device. Export a backup to keep a copy or to move them to
        another device.
      </AppText>
      <Sheet isOpen={isReportOpen} title={report?.title ?? ''} onClose={closeReport}>
        <AppText color="textMuted">{report?.message}</AppText>
        <Button label="Done" variant="secondary" onPress={closeReport} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
