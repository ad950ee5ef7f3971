import type { Page } from '@playwright/test';

import { scrollTo, scrollToRow } from '../support/calculator';
import { defineScene } from '../support/defineScene';
import { getEntry, openEntryMenu, openHipSteps, searchKnowledge } from '../support/knowledge';
import { openTab, press } from '../support/test';

const FIRST_TITLE = 'Your first common rafter, from pitch and run';

async function openFilter(page: Page, name: string): Promise<void> {
  await openTab(page, 'Knowledge');
  await press(page, name);
}

async function openFirstEntry(page: Page): Promise<void> {
  await openTab(page, 'Knowledge');
  await getEntry(page, FIRST_TITLE).click();
}

defineScene('knowledge-browse', {}, (page) => openTab(page, 'Knowledge'));

defineScene('knowledge-search', {}, async (page) => {
  await searchKnowledge(page, 'backing');
  await press(page, 'Save Backing or dropping an octagon hip');
  await page.getByRole('button', { name: /from Saved$/ }).waitFor();
});

defineScene('knowledge-search-loading', {}, async (page) => {
  // The index is built between timers, so it stays unfinished while the clock is paused.
  await page.clock.pauseAt(Date.now() + 60_000);
  await searchKnowledge(page, 'backing');
  await page.getByText('Getting search ready').waitFor();
});

defineScene('knowledge-partial-match', {}, async (page) => {
  await searchKnowledge(page, 'hawkindale pergola');
  await page.getByRole('heading', { name: /partial matches/ }).waitFor();
});

defineScene('knowledge-no-match', {}, async (page) => {
  await searchKnowledge(page, 'linoleum');
  await page.getByRole('button', { name: 'Browse entries' }).waitFor();
});

defineScene('knowledge-no-match-filtered', {}, async (page) => {
  await searchKnowledge(page, 'eyebrow');
  await press(page, 'Trigonometry');
  await page.getByRole('button', { name: 'Clear filters' }).waitFor();
});

defineScene('knowledge-calculator-menu', {}, (page) =>
  openFilter(page, 'Calculator: Any calculator'),
);

defineScene('knowledge-kind-menu', {}, (page) => openFilter(page, 'Kind: Techniques and drawings'));

defineScene('knowledge-filtered', {}, async (page) => {
  await openFilter(page, 'Calculator: Any calculator');
  await press(page, 'Octagon roof', 'radio');
  await press(page, 'Kind: Techniques and drawings');
  await press(page, 'Drawings', 'radio');
});

defineScene('knowledge-saved', {}, async (page) => {
  await openFilter(page, `Save ${FIRST_TITLE}`);
  await press(page, 'Saved');
  await page.getByRole('heading', { name: '1 entry' }).waitFor();
});

defineScene('knowledge-saved-empty', {}, async (page) => {
  await openFilter(page, 'Saved');
  await page.getByRole('heading', { name: 'Nothing saved yet' }).waitFor();
});

defineScene('knowledge-saved-loading', { storage: 'pending' }, (page) => openFilter(page, 'Saved'));

defineScene('knowledge-saved-error', { storage: 'all' }, (page) => openFilter(page, 'Saved'));

defineScene('knowledge-glossary', {}, (page) => openFilter(page, 'Glossary'));

defineScene('knowledge-term', {}, async (page) => {
  await searchKnowledge(page, 'cheek cut');
  await press(page, 'Side cut, glossary term');
});

defineScene('knowledge-entry-menu', {}, async (page) => {
  await openTab(page, 'Knowledge');
  await openEntryMenu(page, FIRST_TITLE);
});

defineScene('knowledge-offline', { links: 'offline' }, openFirstEntry);

defineScene('knowledge-link-refused', { links: 'refuse' }, openFirstEntry);

defineScene('knowledge-related-entries', { bladeSpeed: 0 }, async (page) => {
  await openHipSteps(page);
  await scrollToRow(page, /^See all/);
});

defineScene('knowledge-over-calculator', { bladeSpeed: 0 }, async (page) => {
  await openHipSteps(page);
  await (await scrollToRow(page, /^See all/)).click();
});

defineScene('knowledge-step-terms', { bladeSpeed: 0 }, async (page) => {
  await openHipSteps(page);
  const term = page.getByRole('button').getByText('hip', { exact: true }).first();
  await (await scrollTo(page, term)).click();
  await page.getByRole('dialog').waitFor();
});
