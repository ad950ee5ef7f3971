import type { Calculation, Notice } from '../../../models/Calculation';
import type { DisplaySettings } from '../../../models/Settings';
import { describeMessage, describeResults, describeSteps, getVariant } from '../../calculators';
import { listCutListItems } from './cutListItems';
import { createHeading, getPosition, type ResultsItem } from './listItem';
import { listFilledTables, listTableItems } from './tableRows';

export type ResultsTab = 'results' | 'cutList' | 'tables' | 'steps';

function listNotices(
  calculation: Calculation,
  scope: Notice['scope'],
  settings: DisplaySettings,
): ResultsItem[] {
  const { definition } = getVariant(calculation.request);
  return calculation.notices
    .filter((notice) => notice.scope === scope)
    .map((notice, index) => ({
      type: 'notice',
      key: `notice.${index}`,
      level: notice.level,
      text: describeMessage(definition, notice, settings),
    }));
}

function listResultItems(calculation: Calculation, settings: DisplaySettings): ResultsItem[] {
  return describeResults(calculation, settings).flatMap(({ title, rows }) => [
    createHeading(title),
    ...rows.map((result, index): ResultsItem => ({
      type: 'result',
      key: result.key,
      result,
      position: getPosition(index, rows),
    })),
  ]);
}

function listStepItems(calculation: Calculation, settings: DisplaySettings): ResultsItem[] {
  return describeSteps(calculation, settings).map((step, index) => ({
    type: 'step',
    key: step.key,
    number: index + 1,
    step,
  }));
}

export function listTabs(calculation: Calculation): { value: ResultsTab; label: string }[] {
  // An empty cut list keeps its tab, where a notice says why it is empty.
  const hasCutList =
    calculation.cutList.length > 0 || calculation.notices.some(({ scope }) => scope === 'cutList');
  const tableCount = listFilledTables(calculation).length;
  const tabs = [
    { value: 'results', label: 'Results', isShown: true },
    { value: 'cutList', label: 'Cut list', isShown: hasCutList },
    { value: 'tables', label: tableCount > 1 ? 'Tables' : 'Table', isShown: tableCount > 0 },
    { value: 'steps', label: 'Steps', isShown: true },
  ] as const;
  return tabs.filter(({ isShown }) => isShown);
}

/** `cellsWidth` is the room for a table's cells, in points at the default text size. */
export function listItems(
  calculation: Calculation,
  tab: ResultsTab,
  settings: DisplaySettings,
  cellsWidth: number,
): ResultsItem[] {
  const { calculatorId } = calculation.request;
  switch (tab) {
    case 'results':
      return [
        ...listNotices(calculation, 'results', settings),
        ...listResultItems(calculation, settings),
      ];
    case 'cutList':
      return [
        ...listNotices(calculation, 'cutList', settings),
        ...listCutListItems(calculation, settings),
      ];
    case 'tables':
      return listTableItems(calculation, settings, cellsWidth);
    case 'steps':
      return [
        ...listStepItems(calculation, settings),
        { type: 'relatedEntries', key: 'relatedEntries', calculatorId },
      ];
  }
}
