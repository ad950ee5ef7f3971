import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ProseText } from '../../../components/ProseText';
import { SectionHeader } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/theme';
import { RelatedEntries } from '../../knowledge';
import { NoticeBanner } from '../NoticeBanner';
import { LayoutMarks, LayoutTitle } from './LayoutItems';
import { OrderItem } from './OrderItem';
import { PieceItem } from './PieceItem';
import { ResultItem } from './ResultItem';
import type { ResultsItem } from './listItem';
import { StepItem } from './StepItem';
import { StationItem, TableHeader } from './TableItems';

interface ResultsListItemProps {
  item: ResultsItem;
  cardWidth: number;
  isSelected: boolean;
  onPress: () => void;
  onOpenCutCard: () => void;
}

export function ResultsListItem(props: ResultsListItemProps) {
  const { item, cardWidth, isSelected, onPress, onOpenCutCard } = props;
  const selectionProps = { isSelected, onPress };
  switch (item.type) {
    case 'heading':
      return (
        <>
          <SectionHeader title={item.title} />
          {item.note !== undefined && (
            <ProseText variant="secondary" color="textMuted" style={styles.note}>
              {item.note}
            </ProseText>
          )}
        </>
      );
    case 'footnote':
      return (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {item.text}
        </AppText>
      );
    case 'notice':
      return (
        <View style={styles.notice}>
          <NoticeBanner level={item.level} text={item.text} />
        </View>
      );
    case 'result':
      return <ResultItem result={item.result} position={item.position} {...selectionProps} />;
    case 'piece':
      return (
        <PieceItem
          piece={item.piece}
          position={item.position}
          isSelected={isSelected}
          onToggleSelection={onPress}
          onOpenCutCard={onOpenCutCard}
        />
      );
    case 'order':
      return <OrderItem order={item.order} position={item.position} />;
    case 'layoutTitle':
      return <LayoutTitle title={item.title} note={item.note} />;
    case 'layoutMarks':
      return <LayoutMarks marks={item.marks} position={item.position} cardWidth={cardWidth} />;
    case 'tableHeader':
      return <TableHeader labels={item.labels} columns={item.columns} isFirst={item.isFirst} />;
    case 'station':
      return (
        <StationItem
          number={item.number}
          cells={item.cells}
          position={item.position}
          columns={item.columns}
          {...selectionProps}
        />
      );
    case 'step':
      return <StepItem number={item.number} step={item.step} {...selectionProps} />;
    case 'relatedEntries':
      return <RelatedEntries calculatorId={item.calculatorId} />;
  }
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  notice: { paddingTop: SPACING.md },
});
