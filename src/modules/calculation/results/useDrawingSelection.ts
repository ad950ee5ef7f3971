import { useState } from 'react';

import { FRAME_VIEW } from '../../../constants/frameView';
import type { Calculation } from '../../../models/Calculation';
import { findViewId, listViewTabs } from '../../calculators';
import { useSolids } from '../../canvas';

export type DrawingSelection = ReturnType<typeof useDrawingSelection>;

/** The selected result, piece or station, and the view that shows it. */
export function useDrawingSelection(calculation: Calculation) {
  const views = listViewTabs(calculation);
  const [viewId, selectView] = useState(views[0]?.id);
  const [selectedKey, setSelectedKey] = useState<string>();
  const isFrame = viewId === FRAME_VIEW.id;
  const solids = useSolids(isFrame ? calculation : undefined);

  function toggleSelection(key: string) {
    if (key === selectedKey) {
      setSelectedKey(undefined);
      return;
    }
    setSelectedKey(key);
    const isShownInFrame = solids.some(({ mark }) => mark === key);
    if (viewId !== undefined && !isShownInFrame) selectView(findViewId(calculation, key, viewId));
  }

  return {
    /** Empty unless the 3-D view is showing, since they cost more than the calculation itself. */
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
