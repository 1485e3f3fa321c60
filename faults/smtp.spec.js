const { expect, test } = require('./support/fixtures');
const { expectGuarantees } = require('./support/guarantees');

test('sends every follow-up after the SMTP server was down', async ({ cluster, scenario }) => {
  // The withheld replies identify the messages whose acceptance the shutdown cuts off.
  cluster.relay.withholdReplies();
  await expect.poll(() => cluster.relay.unconfirmedRecipients.size).toBeGreaterThan(0);

  await cluster.relay.stop();
  cluster.relay.releaseReplies();
  await expect.poll(() => cluster.getLog().includes('connect to SMTP relay')).toBe(true);
  await scenario.traffic.waitForSignIns();
  await cluster.relay.start();

  await expectGuarantees(scenario);
});

test('repeats a follow-up with the same Message-ID when the SMTP server is too slow', async ({ cluster, scenario }) => {
  cluster.relay.withholdReplies();
  await expect.poll(() => cluster.getLog().includes('no reply from the SMTP relay')).toBe(true);
  await scenario.traffic.waitForSignIns();
  cluster.relay.releaseReplies();

  await expectGuarantees(scenario);
  expect(cluster.relay.messages.length).toBeGreaterThan(scenario.traffic.listAcknowledgedEmails().length);
});

test('sends every follow-up once after the SMTP server answered 451', async ({ cluster, scenario }) => {
  cluster.relay.isDeferring = true;
  await expect.poll(() => cluster.relay.deferredCount).toBeGreaterThan(5);
  cluster.relay.isDeferring = false;

  await expectGuarantees(scenario);
});
