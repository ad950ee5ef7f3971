import type { Calculation, Notice } from '../../../models/Calculation';
import type { TableDef } from '../../../models/CalculatorDef';
import type { DisplaySettings } from '../../../models/Settings';
import { describeMessage, describeResults, describeSteps, getVariant } from '../../calculators';
import { getStationKey } from '../../drawing';
import { formatQuantity } from '../../units';
import { listCutListItems } from './cutListItems';
import { createHeading, getPosition, type ResultsItem } from './listItem';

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

function listFilledTables({ request, tables }: Calculation): TableDef[] {
  return getVariant(request).definition.tables.filter(({ key }) => tables[key]?.length);
}

function listTableItems(calculation: Calculation, settings: DisplaySettings): ResultsItem[] {
  return listFilledTables(calculation).flatMap(({ key, title, note, columns }): ResultsItem[] => [
    createHeading(title, note),
    { type: 'tableHeader', key: `header.${key}`, labels: columns.map(({ label }) => label) },
    ...(calculation.tables[key] ?? []).map((row, index, rows): ResultsItem => ({
      type: 'station',
      key: getStationKey(key, index),
      number: index + 1,
      cells: columns.map((column) => ({
        label: column.label,
        text: formatQuantity(column.kind, row[column.key] ?? NaN, settings),
      })),
      position: { isFirst: false, isLast: index === rows.length - 1 },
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

export function listItems(
  calculation: Calculation,
  tab: ResultsTab,
  settings: DisplaySettings,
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
      return listTableItems(calculation, settings);
    case 'steps':
      return [
        ...listStepItems(calculation, settings),
        { type: 'relatedEntries', key: 'relatedEntries', calculatorId },
      ];
  }
}
