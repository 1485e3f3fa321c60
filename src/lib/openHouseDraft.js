import { getAutomaticEndTime } from './openHouse';
import { getDefaultSchedule, getNextWeeklySchedule, readSchedule } from './schedule';
import { checkText, cleanMultiline } from './text';
import { compareNewestFirst } from './time';
import { MAX_NOTICE_LENGTH, MAX_SEND_DELAY_HOURS } from '../constants/limits';

/** The `questionSetId` or `templateId` of a suggestion, which is stored together with the open house. */
export const SUGGESTED_ID = 'suggested';

const DEFAULT_SEND_DELAY_HOURS = 1;

const findNewest = (records) => [...records.values()].sort(compareNewestFirst)[0];

/** Returns the editor's state for a stored open house. */
export function buildEditDraft(openHouse) {
  return {
    listingId: openHouse.listingId,
    schedule: readSchedule(openHouse),
    questionSetId: openHouse.questionSetId,
    templateId: openHouse.templateId,
    delayText: String(openHouse.sendDelayHours),
    notice: openHouse.notice ?? '',
    skipsRepresentedVisitors: Boolean(openHouse.skipsRepresentedVisitors),
    phoneCountry: openHouse.phoneCountry,
  };
}

export function buildDuplicateDraft(openHouse, now) {
  return { ...buildEditDraft(openHouse), schedule: getNextWeeklySchedule(readSchedule(openHouse), now) };
}

/** Returns the state for a new open house, with the choices of the newest one. Each collection is a Map by id. */
export function buildNewDraft({ listings, openHouses, questionSets, emailTemplates, listingId, timeZone, now }) {
  const activeListings = [...listings.values()].filter((listing) => listing.status === 'active');
  const previous = findNewest(openHouses) ?? {
    questionSetId: findNewest(questionSets)?.id,
    templateId: findNewest(emailTemplates)?.id,
    sendDelayHours: DEFAULT_SEND_DELAY_HOURS,
  };
  return {
    listingId: listingId ?? (activeListings.length === 1 ? activeListings[0].id : undefined),
    schedule: getDefaultSchedule(now, timeZone),
    questionSetId: questionSets.size === 0 ? SUGGESTED_ID : previous.questionSetId,
    templateId: previous.templateId,
    delayText: String(previous.sendDelayHours),
    notice: '',
    skipsRepresentedVisitors: Boolean(previous.skipsRepresentedVisitors),
  };
}

/** Warns when the times of the edited `openHouse` do not give the status that they suggest. `stored` can be undefined. */
export function getScheduleWarning(openHouse, stored, now) {
  const isOver = (record) => getAutomaticEndTime(record) <= now;
  if (isOver(openHouse) && !(stored && isOver(stored)))
    return 'This time has passed, so the open house will be saved as ended.';
  const startTime = Date.parse(openHouse.startsAt);
  const isPostponed = stored && startTime > now && startTime > Date.parse(stored.startsAt);
  if (isPostponed && stored.manuallyEndedAt)
    return 'You ended this open house, so it stays ended. To hold another, duplicate it instead.';
  if (isPostponed && stored.startedAt)
    return 'Its kiosk has been started, so it will be live from now on. To hold another, duplicate it instead.';
  return undefined;
}

/** Returns undefined unless `text` is a whole number of hours within the limit. */
export function parseSendDelay(text) {
  const hours = /^\d+$/.test(text.trim()) ? Number(text) : undefined;
  return hours <= MAX_SEND_DELAY_HOURS ? hours : undefined;
}

/** Returns the putOpenHouse `body`, and `errors` by draft field. References to deleted records are left out. */
export function validateDraft(draft, { listings, questionSets, emailTemplates }) {
  const resolveId = (records, id) => (id === SUGGESTED_ID || records.has(id) ? id : undefined);
  const notice = cleanMultiline(draft.notice);
  const body = {
    listingId: draft.listingId,
    startsAt: new Date(draft.schedule.startTime).toISOString(),
    endsAt: new Date(draft.schedule.endTime).toISOString(),
    timeZone: draft.schedule.timeZone,
    questionSetId: resolveId(questionSets, draft.questionSetId),
    templateId: resolveId(emailTemplates, draft.templateId),
    sendDelayHours: parseSendDelay(draft.delayText),
    notice: notice || undefined,
    skipsRepresentedVisitors: draft.skipsRepresentedVisitors,
    phoneCountry: draft.phoneCountry,
  };
  const errors = {
    listingId: listings.has(draft.listingId) ? undefined : 'Choose the home you’re showing.',
    notice: checkText(notice, { maxLength: MAX_NOTICE_LENGTH }),
    delayText:
      body.sendDelayHours === undefined
        ? `Enter a whole number of hours, from 0 to ${MAX_SEND_DELAY_HOURS}.`
        : undefined,
  };
  return { body, errors };
}
