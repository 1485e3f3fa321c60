const { dragRowAbove } = require('./support/drag');
const { clickRow, fillNewQuestion, openSetting } = require('./support/editors');
const { clickButton, expect, test } = require('./support/fixtures');

const AGENT_LABEL = 'Are you working with an agent?';
const TIME_FRAME_LABEL = 'When do you hope to buy?';
const MORTGAGE_LABEL = 'Are you pre-approved for a mortgage?';

async function openDemoSet(openApp, client) {
  const page = await openApp(client);
  await openSetting(page, 'Question sets');
  await clickRow(page, 'Buyers');
  return page;
}

async function fetchLabels(client) {
  const { questionSets } = await client.fetchRecords();
  return questionSets.flatMap(({ questions }) => questions.map(({ label }) => label));
}

test('shows a dragged order on the visitor form', async ({ demo, openApp, page: form, stack }) => {
  const expectedLabels = [MORTGAGE_LABEL, AGENT_LABEL, TIME_FRAME_LABEL];
  const page = await openDemoSet(openApp, demo.client);

  await dragRowAbove(page, MORTGAGE_LABEL, AGENT_LABEL);
  await expect(page.getByRole('button', { name: /^Reorder/ }).first()).toHaveAccessibleName(
    `Reorder ${MORTGAGE_LABEL}`,
  );
  await clickButton(page, 'Save');

  await expect.poll(() => fetchLabels(demo.client)).toEqual(expectedLabels);
  await form.goto(`${stack.apiUrl}/v/${demo.openHouses.live.publicToken}`);
  await expect(form.locator('legend')).toContainText(expectedLabels);
});

test('uploads a question added offline, and asks it on the visitor form', async ({
  demo,
  openApp,
  page: form,
  stack,
}) => {
  const label = 'What matters <most>?';
  const page = await openDemoSet(openApp, demo.client);
  await page.context().setOffline(true);

  await fillNewQuestion(page, { label, type: 'Multiple choice', options: ['Schools', ' Yard ', 'Commute'] });
  await clickButton(page, 'Add to set');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Buyers.*On device/ })).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => fetchLabels(demo.client)).toContain(label);
  await form.goto(`${stack.apiUrl}/v/${demo.openHouses.live.publicToken}`);
  await expect(form.getByRole('group', { name: label }).getByRole('checkbox')).toHaveCount(3);
});

test('keeps the answers of a deleted question set', async ({ demo, openApp }) => {
  const page = await openDemoSet(openApp, demo.client);

  await clickButton(page, 'Delete question set');
  await expect(page.getByRole('alertdialog')).toContainText('9 Waverly Row');
  await clickButton(page, 'Delete');

  await expect.poll(() => fetchLabels(demo.client)).toEqual([]);
  const { visitors } = await demo.client.fetchRecords();
  const [expectedVisitor] = demo.pastVisitors;
  expect(visitors.find(({ id }) => id === expectedVisitor.id).answers).toEqual(expectedVisitor.answers);
});
