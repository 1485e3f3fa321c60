import { getAgentPrefix } from './storageKeys';

const DRAFT_SEGMENT = 'listingDrafts/';

/** `listingId` is undefined for the draft of a new listing. */
export const getDraftKey = (agentId, listingId) => `${getAgentPrefix(agentId)}${DRAFT_SEGMENT}${listingId ?? 'new'}`;

/** Whether `key` holds a draft of any agent. */
export const isDraftKey = (key) => key.includes(`/${DRAFT_SEGMENT}`);
