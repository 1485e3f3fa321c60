const { HOUR_MS } = require('./stack/agentClient');
const { waitUntil } = require('./stack/network');

const MINUTE_MS = 60_000;
const INTERIOR_PHOTOS = ['living-room', 'kitchen', 'bedroom'];
const TIME_FRAMES = ['0–3 months', '3–6 months', 'Just looking'];
const BROWSER_USER_AGENT = 'Mozilla/5.0 (iPhone; CPU iPhone OS 19_0 like Mac OS X) AppleWebKit/605.1.15';
const VISITOR_NAMES = [
  'Hannah Lindqvist',
  'Wei Zhang',
  'Omar Haddad',
  'Grace Mensah',
  'Luca Moretti',
  'Sofía Álvarez',
  'Noah Feldman',
  'Amara Diallo',
  'Ethan Brooks',
  'Yuki Tanaka',
  'Chloé Martin',
  'Daniel Kim',
  'Isla Murray',
  'Priya Nair',
  'Tomás Rivera',
  'Maya Okafor',
];

/** Returns the schedule of a three-hour open house at 1 PM local time, `dayOffset` days from today. */
function getAfternoon(dayOffset) {
  const startsAt = new Date();
  startsAt.setDate(startsAt.getDate() + dayOffset);
  startsAt.setHours(13, 0, 0, 0);
  return { startsAt, endsAt: new Date(startsAt.getTime() + 3 * HOUR_MS) };
}

function getLiveSchedule() {
  const startsAt = new Date(Date.now() - HOUR_MS);
  startsAt.setMinutes(0, 0, 0);
  return { startsAt, endsAt: new Date(startsAt.getTime() + 4 * HOUR_MS) };
}

async function seedListings(client) {
  const waverly = await client.createListing({
    address: '9 Waverly Row, Austin',
    price: 58_500_000,
    beds: 2,
    baths: 2.5,
    areaSqft: 1410,
    description: 'A brick townhouse with a roof terrace, two blocks from the trail.',
    photos: ['townhouse-exterior', 'bedroom'],
  });
  const alder = await client.createListing({
    address: '215 Alder Street, Austin',
    price: 72_900_000,
    beds: 3,
    baths: 2,
    areaSqft: 1840,
    description: 'A 1926 craftsman with a deep front porch and a new kitchen.',
    photos: ['craftsman-exterior', 'kitchen', 'living-room'],
  });
  const ridgeline = await client.createListing({
    address: '48 Ridgeline Terrace, Austin',
    price: 148_500_000,
    beds: 4,
    baths: 3.5,
    areaSqft: 3120,
    description:
      'Glass, cedar and hill country views, with a heated pool a step from the kitchen.\n\nThe main suite opens onto its own terrace.',
    photos: ['modern-exterior', ...INTERIOR_PHOTOS],
  });
  await client.request('PATCH', `/listings/${waverly.id}`, { status: 'pending', pagePublished: true });
  await client.request('PATCH', `/listings/${ridgeline.id}`, { pagePublished: true });
  return { alder, ridgeline, waverly };
}

async function seedVisitors(client, openHouse, questions, nameIndexes, intervalMinutes) {
  const visitors = [];
  for (const [arrivalIndex, nameIndex] of nameIndexes.entries()) {
    const [firstName, lastName] = VISITOR_NAMES[nameIndex].split(' ');
    const visitor = await client.createVisitor(openHouse, {
      firstName,
      lastName,
      email: `${firstName}.${lastName}@example.com`.normalize('NFD').replace(/\p{M}/gu, ''),
      phoneE164: `+151255501${10 + nameIndex}`,
      answers: {
        [questions[0].id]: nameIndex % 3 === 2,
        [questions[1].id]: TIME_FRAMES[nameIndex % 3],
        [questions[2].id]: nameIndex % 2 === 0,
      },
      consent: nameIndex % 5 !== 4,
      consentText:
        'Dana Whitfield of Larkspur Realty may email me about this home and similar ones. I can unsubscribe at any time.',
      source: nameIndex % 3 === 1 ? 'qr' : 'kiosk',
      createdAt: new Date(Date.parse(openHouse.startsAt) + (arrivalIndex + 1) * intervalMinutes * MINUTE_MS),
    });
    if (nameIndex % 4 !== 3) await client.request('PATCH', `/visitors/${visitor.id}`, { rating: 5 - (nameIndex % 4) });
    visitors.push(visitor);
  }
  return visitors;
}

/** Sends the follow-ups of an ended open house, and opens every second one. */
async function seedFollowUps(client, apiUrl, openHouse) {
  await client.request('POST', `/open-houses/${openHouse.id}/follow-ups`);
  const messages = await waitUntil('the demo follow-ups are sent', async () => {
    const { emailMessages } = await client.fetchRecords();
    return emailMessages.length > 0 && emailMessages.every((message) => message.sentAt) && emailMessages;
  });
  messages.sort((first, second) => first.recipient.localeCompare(second.recipient));
  for (const message of messages.filter((_, index) => index % 2 === 0)) {
    await fetch(`${apiUrl}/t/${message.id}.gif`, { headers: { 'User-Agent': BROWSER_USER_AGENT } });
  }
}

/** Fills a new Premium account through the API, and resolves to the records that it created. */
async function seedAccount(client, apiUrl) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await client.request('PATCH', '/account', {
    brokerage: 'Larkspur Realty',
    phoneE164: '+15125550100',
    licenseNumber: 'TREC 0712345',
    officeAddress: '600 West 6th Street, Austin, TX 78701',
  });
  const listings = await seedListings(client);
  const questionSet = await client.createQuestionSet([
    { type: 'yes_no', label: 'Are you working with an agent?', required: true, semanticType: 'has_buyer_agent' },
    { type: 'single', label: 'When do you hope to buy?', options: TIME_FRAMES },
    { type: 'yes_no', label: 'Are you pre-approved for a mortgage?' },
  ]);
  const template = await client.createEmailTemplate({
    body: 'Hi {first_name},\n\nThank you for coming to see {address}. If you would like a second look, or a list of similar homes, just reply and I will set it up.\n\n{agent_name}',
  });
  const createOpenHouse = (listing, schedule) =>
    client.createOpenHouse(listing, {
      ...schedule,
      timeZone,
      questionSetId: questionSet.id,
      templateId: template.id,
      sendDelayHours: 2,
    });

  const past = await createOpenHouse(listings.waverly, getAfternoon(-8));
  const live = await createOpenHouse(listings.ridgeline, getLiveSchedule());
  const upcoming = await createOpenHouse(listings.alder, getAfternoon(5));
  await createOpenHouse(listings.ridgeline, getAfternoon(6));

  const pastVisitors = await seedVisitors(
    client,
    past,
    questionSet.questions,
    [11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0],
    13,
  );
  const liveVisitors = await seedVisitors(client, live, questionSet.questions, [0, 12, 13, 14, 15], 11);
  await client.request('PATCH', `/visitors/${pastVisitors.at(-1).id}`, {
    notes: 'Loved the roof terrace. Wants a second look with her partner on Saturday.',
  });
  await client.request('PUT', `/open-houses/${past.id}/report`, {
    comment: 'A busy afternoon. Two couples asked for the disclosure packet.',
    questionIds: questionSet.questions.slice(0, 2).map((question) => question.id),
  });
  await seedFollowUps(client, apiUrl, past);

  return { listings, questionSet, template, openHouses: { past, live, upcoming }, pastVisitors, liveVisitors };
}

module.exports = { seedAccount };
