import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DrawingPanel } from '../../../components/DrawingPanel';
import { FigureText } from '../../../components/FigureText';
import { ProseText } from '../../../components/ProseText';
import { SectionHeader } from '../../../components/SectionHeader';
import { WALL_RELIEF_NOTE } from '../../../constants/framing';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useSettings } from '../../../hooks/useSettings';
import type { Calculation } from '../../../models/Calculation';
import type { CutListEntry } from '../../../models/Member';
import {
  buildPieceFigure,
  describePiece,
  describePieceMarks,
  describeSawCuts,
  summarizeInputs,
} from '../../calculators';
import { FigureCanvas } from '../../canvas';
import { toSpokenText } from '../../units';
import { MarkRow } from './MarkRow';
import { SawSettings } from './SawSettings';

const MIN_DRAWING_HEIGHT = { normalText: 200, largeText: 256 };
/** A share of the content's width, so that the board still spans the card on a tablet. */
const DRAWING_HEIGHT_RATIO = 0.48;

function listNotes({ hand, leftCount, rightCount, needsWallRelief }: CutListEntry): string[] {
  const hasBothHands = leftCount > 0 && rightCount > 0;
  return [
    hand &&
      `Drawn ${hand}-hand: its long point is on the ${hand} face, looking up the piece from its foot.` +
        (hasBothHands ? ' The other hand is its mirror image.' : ''),
    needsWallRelief && WALL_RELIEF_NOTE,
  ].filter((note) => typeof note === 'string');
}

export function CutCard({ calculation, entry }: { calculation: Calculation; entry: CutListEntry }) {
  const { settings } = useSettings();
  const contentWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH);
  const minDrawingHeight = MIN_DRAWING_HEIGHT[useIsLargeText() ? 'largeText' : 'normalText'];
  const drawingHeight = Math.max(minDrawingHeight, contentWidth * DRAWING_HEIGHT_RATIO);
  const figure = useMemo(() => buildPieceFigure(entry, settings), [entry, settings]);
  const piece = describePiece(entry, settings);
  const marks = describePieceMarks(entry, settings);
  const summary = summarizeInputs(calculation, settings);
  const stock = `${piece.size} from ${piece.stockLength} stock`;
  const detailLines = [
    [piece.tapeText, piece.quantity, stock],
    [
      ...summary.rows.filter(({ kind }) => kind === 'pitch').map(({ text }) => text),
      summary.detail,
    ],
  ].map((parts) => parts.filter(Boolean).join(' · '));
  useAnnouncement(`${piece.name} ${piece.mark}, ${toSpokenText(piece.lengthText)}`);

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {piece.basis}
      </AppText>
      <FigureText variant="figureHero">{piece.lengthText}</FigureText>
      {detailLines.map((line) => (
        <ProseText key={line} variant="secondary" color="textMuted">
          {line}
        </ProseText>
      ))}
      <DrawingPanel style={styles.drawing}>
        <FigureCanvas figure={figure} height={drawingHeight} />
      </DrawingPanel>
      {listNotes(entry).map((note) => (
        <AppText key={note} variant="caption" color="textMuted" style={styles.note}>
          {note}
        </AppText>
      ))}
      <SawSettings cuts={describeSawCuts(entry, settings)} />
      {marks.length > 0 && <SectionHeader title="Mark it" />}
      <Card>
        {marks.map((mark) => (
          <MarkRow key={mark.label} {...mark} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { marginTop: SPACING.md },
  note: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
