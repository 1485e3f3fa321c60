import { toWallClock } from './time';
import { FREE_OPEN_HOUSE_LIMIT } from '../constants/limits';

export function isPremium(agent, now) {
  return Date.parse(agent.premiumExpiresAt) > now;
}

/** Returns the calendar month, as "YYYY-MM", against which an open house counts. */
export function getPlanMonth({ startsAt, timeZone }) {
  return toWallClock(startsAt, timeZone).toISOString().slice(0, 7);
}

export function countOpenHousesInMonth(agent, openHouses, month) {
  const months = [...agent.deletedOpenHouseMonths, ...[...openHouses.values()].map(getPlanMonth)];
  return months.filter((candidate) => candidate === month).length;
}

/** Whether the plan refuses `openHouse`, which is new or an edit of one in the Map `openHouses`. */
export function exceedsOpenHouseLimit({ agent, openHouses, openHouse, now }) {
  const month = getPlanMonth(openHouse);
  const storedOpenHouse = openHouses.get(openHouse.id);
  if (isPremium(agent, now) || (storedOpenHouse && getPlanMonth(storedOpenHouse) === month)) return false;
  return countOpenHousesInMonth(agent, openHouses, month) >= FREE_OPEN_HOUSE_LIMIT;
}
