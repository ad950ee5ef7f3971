import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useSettings } from '../../../hooks/useSettings';
import type { Calculation } from '../../../models/Calculation';
import type { DisplaySettings } from '../../../models/Settings';
import { describeHeadline } from '../../calculators';
import { toSpokenText } from '../../units';
import { useIsWideLayout } from '../useIsWideLayout';
import { InputSummary } from './InputSummary';
import { listTabs, type ResultsTab } from './resultsItems';
import { SideBySideResults, StackedResults } from './ResultsLayouts';
import { useDrawingSelection } from './useDrawingSelection';

function describeAnnouncement(calculation: Calculation, settings: DisplaySettings): string {
  const headline = describeHeadline(calculation, settings);
  const hasWarning = calculation.notices.some(({ level }) => level === 'warning');
  return [
    'Results ready.',
    headline && `${headline.label}, ${toSpokenText(headline.text)}.`,
    hasWarning && 'Check the warning.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface CalculatorResultsProps {
  calculation: Calculation;
  /** The first tab shows instead when this calculation does not have it. */
  preferredTab: ResultsTab;
  onSelectTab: (tab: ResultsTab) => void;
  onEdit: () => void;
}

export function CalculatorResults(props: CalculatorResultsProps) {
  const { calculation, preferredTab, onSelectTab, onEdit } = props;
  const { settings } = useSettings();
  const selection = useDrawingSelection(calculation);
  const tabs = listTabs(calculation);
  const tab = tabs.some(({ value }) => value === preferredTab) ? preferredTab : 'results';
  const Layout = useIsWideLayout() ? SideBySideResults : StackedResults;
  useAnnouncement(describeAnnouncement(calculation, settings));

  function selectTab(nextTab: ResultsTab) {
    selection.clearSelection();
    onSelectTab(nextTab);
  }

  return (
    <Layout
      calculation={calculation}
      tab={tab}
      selection={selection}
      summary={<InputSummary calculation={calculation} onEdit={onEdit} />}
      tabBar={
        <SegmentedControl label="Show" role="tab" options={tabs} value={tab} onChange={selectTab} />
      }
    />
  );
}
