const { captureScreen, MAIN_SIZES } = require('../support/capture');
const { clickRow, fillNewQuestion, openSellerReport, openSetting } = require('../support/editors');
const { clickButton, expect, fillField, test } = require('../support/fixtures');

const LONG_NAME = 'Luxury buyers relocating from out of state, spring and summer';
const LONG_LABEL = 'Which of these neighborhoods, if any, are you also considering for your move this year?';

const scrollToButton = (page, name) => page.getByRole('button', { name }).last().scrollIntoViewIfNeeded();

test('question sets', async ({ demo: { client }, openApp }) => {
  const questions = Array.from({ length: 30 }, (_, index) => ({
    type: ['multi', 'text', 'single', 'yes_no'][index % 4],
    label: index === 0 ? LONG_LABEL : `Question number ${index + 1}?`,
    options: ['Zilker', 'Hyde Park'],
    required: index % 3 === 0,
  }));
  await client.createQuestionSet(questions, LONG_NAME);
  const page = await openApp(client);
  await openSetting(page, 'Question sets');
  await expect(page.getByText('and 26 more')).toBeVisible();
  await captureScreen(page, 'question-sets', { sizes: MAIN_SIZES });

  await clickRow(page, 'Luxury');
  await captureScreen(page, 'question-set-editor-long', { sizes: ['small'] });
  await scrollToButton(page, 'Delete question set');
  await captureScreen(page, 'question-set-editor-full');
  await clickButton(page, 'Close');

  await clickRow(page, 'Buyers');
  await captureScreen(page, 'question-set-editor', { sizes: MAIN_SIZES });
  await clickRow(page, 'More for When');
  await captureScreen(page, 'question-menu');
  await clickButton(page, 'Edit');
  await expect(page.getByText(/Visitors have answered/)).toBeVisible();
  await captureScreen(page, 'question-sheet-answered', { sizes: ['small'] });
  await clickButton(page, 'Done');
  await clickButton(page, 'Delete question set');
  await captureScreen(page, 'question-set-delete');
  await clickButton(page, 'Cancel');
  await clickRow(page, 'Preview the form');
  await captureScreen(page, 'question-set-preview');
});

test('a first question set', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openSetting(page, 'Question sets');
  await expect(page.getByText('Know who walked in')).toBeVisible();
  await captureScreen(page, 'question-sets-empty');
  await clickButton(page, 'Write my own');
  await clickButton(page, 'Save');
  await captureScreen(page, 'question-set-editor-errors');
  await fillNewQuestion(page, {
    label: 'How did you hear about it?',
    type: 'Single choice',
    options: ['Sign', 'sign', ''],
  });
  await clickButton(page, 'Add to set');
  await captureScreen(page, 'question-sheet-errors');
});

test('email templates', async ({ demo: { client }, openApp }) => {
  await client.createEmailTemplate({ name: LONG_NAME, subject: '{first_name}, three more homes like {address}' });
  const page = await openApp(client);
  await openSetting(page, 'Email templates');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'email-templates', { sizes: MAIN_SIZES });
  await clickRow(page, 'Thank you');
  await captureScreen(page, 'email-template-editor', { sizes: MAIN_SIZES });
  await page.getByRole('heading', { name: 'Preview' }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'email-template-preview');
  await clickButton(page, 'Delete template');
  await captureScreen(page, 'email-template-delete');
});

test('a first email template on the free plan', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openSetting(page, 'Email templates');
  await expect(page.getByText('Write it once')).toBeVisible();
  await captureScreen(page, 'email-templates-empty', { sizes: ['small'] });
  await clickButton(page, 'Write my own');
  await captureScreen(page, 'email-template-editor-new');
  await fillField(page, 'Message', 'Dear {first_name} {last_name},');
  await clickButton(page, 'Save');
  await captureScreen(page, 'email-template-editor-errors');
  await fillField(page, 'Subject', 'Thank you');
  await fillField(page, 'Message', 'Dear {first_name},');
  await page.context().setOffline(true);
  await clickButton(page, 'Send me a test');
  await expect(page.getByText(/The test wasn’t sent/)).toBeVisible();
  await scrollToButton(page, 'Automatic sending');
  await captureScreen(page, 'email-template-test-offline');
});

test('seller report', async ({ demo: { client }, openApp }) => {
  const page = await openApp(client);
  await openSellerReport(page);
  await captureScreen(page, 'seller-report', { sizes: MAIN_SIZES });
  await clickButton(page, 'Revoke link');
  await captureScreen(page, 'seller-report-revoke');
  await clickButton(page, 'Revoke');
  await expect(page.getByText('Not shared')).toBeVisible();
  await page.getByText('Not shared').scrollIntoViewIfNeeded();
  await captureScreen(page, 'seller-report-unshared');
  await page.context().setOffline(true);
  await clickButton(page, 'Create link');
  await expect(page.getByText(/The link is made online/)).toBeVisible();
  await captureScreen(page, 'seller-report-offline');
});

test('permanent QR code', async ({ createAgent, openApp }) => {
  const page = await openApp(await createAgent());
  await openSetting(page, 'Permanent QR code');
  await expect(page.getByRole('img', { name: 'Your permanent QR code' })).toBeVisible();
  await captureScreen(page, 'permanent-qr-code', { sizes: MAIN_SIZES });
});
