import { formatSchedule, getOpenHouseStatus } from './openHouse';
import { formatCount, joinDetails } from './text';
import { formatTime } from './time';

const STATUS_RANKS = { live: 0, scheduled: 1, ended: 2 };

/** Returns live open houses, then upcoming ones, soonest first, then past ones, latest first. */
export function sortListingOpenHouses(openHouses, now) {
  const getRank = (openHouse) => STATUS_RANKS[getOpenHouseStatus(openHouse, now)];
  return [...openHouses].sort((first, second) => {
    const startDifference = Date.parse(first.startsAt) - Date.parse(second.startsAt);
    return getRank(first) - getRank(second) || (getRank(first) === STATUS_RANKS.ended ? -1 : 1) * startDifference;
  });
}

function describeSchedule(openHouses, now) {
  const [openHouse] = sortListingOpenHouses(openHouses, now);
  const status = getOpenHouseStatus(openHouse, now);
  if (status === 'scheduled') return `Next: ${formatSchedule(openHouse, now)}`;
  if (status === 'ended') return formatCount(openHouses.length, 'open house');
  return now < Date.parse(openHouse.endsAt)
    ? `Open until ${formatTime(openHouse.endsAt, openHouse.timeZone)}`
    : 'Open now';
}

/** "18 visitors · Open until 4:00 PM". `visitorsByOpenHouse` is undefined while it loads. */
export function describeActivity(openHouses, visitorsByOpenHouse, now) {
  if (openHouses.length === 0) return 'No open houses yet';
  const visitorCount = openHouses.reduce((sum, { id }) => sum + (visitorsByOpenHouse?.get(id)?.length ?? 0), 0);
  return joinDetails(visitorCount > 0 && formatCount(visitorCount, 'visitor'), describeSchedule(openHouses, now));
}

/**
 * Returns `{ message, writes }`: the offer to cancel a listing's upcoming open houses and unsent follow-ups,
 * or undefined when it has neither. An open house that has visitors is never deleted.
 */
export function planCancellation({ openHouses, visitorsByOpenHouse, messagesByOpenHouse, isPremium, now }) {
  const isUpcoming = (openHouse) =>
    getOpenHouseStatus(openHouse, now) === 'scheduled' && !visitorsByOpenHouse.has(openHouse.id);
  // The server creates the messages when it records the end.
  const hasUnsentFollowUps = ({ id, templateId, endedAt, isFollowUpCancelled }) =>
    !isFollowUpCancelled &&
    (endedAt ? messagesByOpenHouse.get(id)?.some(({ status }) => status === 'queued') : templateId && isPremium);

  const deletions = openHouses
    .filter(isUpcoming)
    .map(({ id }) => ({ type: 'deleteOpenHouse', recordId: id, body: { visitorCount: 0 } }));
  const patches = openHouses
    .filter((openHouse) => !isUpcoming(openHouse) && hasUnsentFollowUps(openHouse))
    .map(({ id }) => ({ type: 'patchOpenHouse', recordId: id, body: { isFollowUpCancelled: true } }));
  const subjects = [
    deletions.length > 0 && formatCount(deletions.length, 'upcoming open house'),
    patches.length > 0 && `unsent follow-ups for ${formatCount(patches.length, 'open house')}`,
  ].filter(Boolean);

  if (subjects.length === 0) return undefined;
  return {
    message: `This listing still has ${subjects.join(' and ')}. Your leads are kept either way.`,
    writes: [...deletions, ...patches],
  };
}
