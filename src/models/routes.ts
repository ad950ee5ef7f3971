import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CalculationRequest } from './Calculation';

// Route parameter lists are type aliases because React Navigation needs their index signature.

export type ProjectsStackParamList = {
  ProjectList: undefined;
  ProjectDetail: { projectId: string };
};

export type TabParamList = {
  Home: undefined;
  Projects: NavigatorScreenParams<ProjectsStackParamList> | undefined;
  Knowledge: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** With `recordId`, it opens on that record's results. */
  Calculator: { calculatorId: string; recordId?: string };
  /** Knowledge, pushed over a calculator so that Back returns to its results. */
  CalculatorKnowledge: { calculatorId: string };
  CutCard: { request: CalculationRequest; mark: string };
  DrawingViewer: { request: CalculationRequest; viewId: string; selectedKey?: string };
};
