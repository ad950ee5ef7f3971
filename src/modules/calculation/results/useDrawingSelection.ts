import { useMemo, useState } from 'react';

import { FRAME_VIEW } from '../../../constants/frameView';
import type { Calculation } from '../../../models/Calculation';
import { buildSolids, findViewId, listViews } from '../../calculators';

export type DrawingSelection = ReturnType<typeof useDrawingSelection>;

/** The selected result, piece or station, and the view that shows it. */
export function useDrawingSelection(calculation: Calculation) {
  const solids = useMemo(() => buildSolids(calculation), [calculation]);
  const frameViews = solids.length > 0 ? [FRAME_VIEW] : [];
  const views = [...listViews(calculation.request), ...frameViews];
  const [viewId, selectView] = useState(views[0]?.id);
  const [selectedKey, setSelectedKey] = useState<string>();

  function toggleSelection(key: string) {
    if (key === selectedKey) {
      setSelectedKey(undefined);
      return;
    }
    setSelectedKey(key);
    const isShownInFrame = viewId === FRAME_VIEW.id && solids.some(({ mark }) => mark === key);
    if (viewId !== undefined && !isShownInFrame) selectView(findViewId(calculation, key, viewId));
  }

  return {
    solids,
    views,
    /** Undefined for a calculator that has no drawing. */
    viewId,
    selectedKey,
    selectView,
    toggleSelection,
    clearSelection: () => setSelectedKey(undefined),
  };
}
