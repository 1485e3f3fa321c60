import { getStreet } from './listing';
import { compareLatestStartFirst } from './openHouse';
import { formatCount } from './text';
import { formatDate } from './time';

const MAX_LISTED_COUNT = 4;

/** Returns the open houses of the Map `openHouses` whose `field` is `recordId`, latest first. */
export function listOpenHousesUsing(openHouses, field, recordId) {
  return [...openHouses.values()].filter((openHouse) => openHouse[field] === recordId).sort(compareLatestStartFirst);
}

export function describeUsage(openHouseCount) {
  return openHouseCount === 0 ? 'Not used yet' : `Used by ${formatCount(openHouseCount, 'open house')}`;
}

/** Returns a bulleted line for each of the first open houses, and one that counts the rest. */
export function formatOpenHouseList(openHouses, listings, now) {
  const lines = openHouses
    .slice(0, MAX_LISTED_COUNT)
    .map(
      ({ listingId, startsAt, timeZone }) =>
        `${getStreet(listings.get(listingId))}, ${formatDate(startsAt, timeZone, now)}`,
    );
  if (openHouses.length > MAX_LISTED_COUNT) lines.push(`${openHouses.length - MAX_LISTED_COUNT} more`);
  return lines.map((line) => `• ${line}`).join('\n');
}
