import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SPACING } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { FieldRow } from './FieldRow';
import type { FormStore } from './formStore';
import type { FieldRowKeys } from './formView';
import { LumberToggle } from './LumberToggle';
import { useFormView } from './useFormView';
import { useScrollIntoView } from './useScrollIntoView';

interface FieldListProps {
  store: FormStore;
  /** Scrolls with the fields, above them. */
  header: ReactNode;
}

export function FieldList({ store, header }: FieldListProps) {
  const mainRows = useFormView(store, (view) => view.mainRows);
  const lumberRows = useFormView(store, (view) => view.lumberRows);
  const isLumberExpanded = useFormView(store, (view) => view.isLumberExpanded);
  const isLargeText = useIsLargeText();
  const { scrollRef, contentRef, scrollProps, scrollIntoView } = useScrollIntoView();

  function renderRows(rows: FieldRowKeys[]) {
    const fittingRows = isLargeText ? rows.flat().map((key) => [key]) : rows;
    return fittingRows.map((keys) => (
      <FieldRow key={keys.join()} store={store} fieldKeys={keys} scrollIntoView={scrollIntoView} />
    ));
  }

  return (
    <ScreenScrollView ref={scrollRef} {...scrollProps}>
      <View ref={contentRef} style={styles.content}>
        {header}
        {renderRows(mainRows)}
        {lumberRows.length > 0 && <LumberToggle store={store} />}
        {isLumberExpanded && renderRows(lumberRows)}
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
