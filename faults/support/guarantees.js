const { expect } = require('@playwright/test');

const { COLLECTIONS } = require('../../src/sync/collections');

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function expectVisitorsStoredOnce({ cluster, traffic, devices }) {
  await expect.poll(() => devices.flatMap((device) => device.listMutations())).toEqual([]);
  await expect
    .poll(async () => (await cluster.postgres.listValues('SELECT email FROM visitors')).sort())
    .toEqual(traffic.listAcknowledgedEmails());
}

async function waitForDeliveries({ cluster }) {
  await expect.poll(() => cluster.postgres.listValues('SELECT id FROM deliveries')).toEqual([]);
}

async function expectFollowUpsSent({ cluster, traffic }) {
  const { messages, unconfirmedRecipients } = cluster.relay;
  const firstMessages = new Map(messages.toReversed().map((message) => [message.recipient, message]));
  expect([...firstMessages.keys()].sort()).toEqual(traffic.listAcknowledgedEmails());

  const forbiddenRepeats = messages.filter((message) => {
    const firstMessage = firstMessages.get(message.recipient);
    const mayRepeat = unconfirmedRecipients.has(message.recipient) && message.messageId === firstMessage.messageId;
    return message !== firstMessage && !mayRepeat;
  });
  expect(forbiddenRepeats.map((message) => message.recipient)).toEqual([]);
  expect(await cluster.postgres.listValues('SELECT DISTINCT status FROM email_messages')).toEqual(['sent']);
}

/** Nothing prompts the devices: they must catch up by themselves. */
async function expectReplicasEqualServer({ client, devices }) {
  const page = await client.fetchRecords();
  expect(page.hasMore).toBe(false);
  for (const device of devices) {
    for (const collection of COLLECTIONS) {
      const serverRecords = collection === 'agents' ? [page.agent] : page[collection];
      await expect.poll(async () => indexById(await device.listRecords(collection))).toEqual(indexById(serverRecords));
    }
  }
}

/** Checks that traffic flows again, ends it, and checks that nothing was lost or duplicated. */
async function expectGuarantees(scenario) {
  await scenario.traffic.waitForSignIns();
  await scenario.traffic.stop();
  await expectVisitorsStoredOnce(scenario);
  await scenario.traffic.endLiveOpenHouse();
  await waitForDeliveries(scenario);
  await expectFollowUpsSent(scenario);
  await expectReplicasEqualServer(scenario);
}

module.exports = { expectGuarantees, expectReplicasEqualServer, expectVisitorsStoredOnce, waitForDeliveries };
