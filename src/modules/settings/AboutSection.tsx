import { StyleSheet, View } from 'react-native';

import { expo as appConfig } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../constants/theme';

export function AboutSection() {
  return (
    <>
      <SectionHeader title="About" />
      <Card>
        <ListRow
          leading={<Logo size={44} />}
          title={appConfig.name}
          subtitle={`Version ${appConfig.version}`}
        />
        <Statement title="No data is collected">
          There are no accounts, ads or analytics, and Kingpost sends nothing anywhere. Your
          projects are stored on this device, and an iPhone or iPad includes them in its own backup.
          Help and Knowledge links open in your browser.
        </Statement>
        <Statement title="Geometry, not engineering">
          Kingpost gives lengths and angles. It does not size lumber for loads or replace your
          building code. Cut one piece and try it before you cut the rest.
        </Statement>
      </Card>
    </>
  );
}

function Statement({ title, children }: { title: string; children: string }) {
  return (
    <View style={styles.statement}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="secondary" color="textMuted">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.xs, padding: 14 },
});
