import { fireEvent, screen } from '@testing-library/react-native';

import { createGarageRepo } from '../storage/createGarageRepo';
import { openTab, press, renderApp } from './renderApp';

/** Opens the Projects tab, which lists "Garage" with the records "Main roof" and "Porch". */
export async function openProjectList() {
  const garage = await createGarageRepo();
  const app = await renderApp({ testRepo: garage, settings: { bladeSpeed: 0 } });
  await openTab('Projects');
  await screen.findByText('Garage');
  return { ...app, ...garage };
}

export async function openGarage() {
  const app = await openProjectList();
  await press(/^Garage,/);
  await screen.findByText('Main roof');
  return app;
}

/** Picks an action in the menu of a project or a record. */
export async function chooseAction(subjectName: string, actionName: string): Promise<void> {
  await press(`Options for ${subjectName}`);
  await press(actionName);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
