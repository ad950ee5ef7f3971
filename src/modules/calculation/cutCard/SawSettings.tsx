import { Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { SectionHeader } from '../../../components/SectionHeader';
import { type ColorName, RADIUS, SPACING } from '../../../constants/theme';
import { createStylesHook } from '../../../hooks/createStylesHook';
import type { SawCut } from '../../calculators';
import { toSpokenText } from '../../units';

function SettingTile({ label, text }: { label: string; text: string }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}, ${toSpokenText(text)}`} style={styles.tile}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <FigureText variant="figureLarge">{text}</FigureText>
    </View>
  );
}

function SawNote({ text, color }: { text: string; color: ColorName }) {
  const styles = useStyles();
  return (
    <ProseText variant="caption" color={color} style={styles.note}>
      {text}
    </ProseText>
  );
}

export function SawSettings({ cuts }: { cuts: SawCut[] }) {
  const styles = useStyles();
  return cuts.map(({ name, miter, bevel, sideCut, bevelNote }) => (
    <Fragment key={name}>
      <SectionHeader title={`Set the saw · ${name}`} />
      <View style={styles.tiles}>
        <SettingTile label="Miter, on the face" text={miter} />
        <SettingTile label="Blade bevel" text={bevel} />
      </View>
      {sideCut && (
        <SawNote
          color="textMuted"
          text={`Side cut ${sideCut.text} from the length, on the top edge (${sideCut.squarePair}).`}
        />
      )}
      {bevelNote !== undefined && <SawNote color="accentText" text={bevelNote} />}
    </Fragment>
  ));
}

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
}));
