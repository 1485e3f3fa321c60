/**
 * Returns why the server sends `visitor` no follow-up ('noEmail', 'noConsent', 'skipped' or 'represented'), or
 * undefined. It mirrors FollowUpRules.IsEligible in server/internal/model. `openHouse` may be missing.
 */
export function findExclusionReason(visitor, openHouse, hasBuyerAgent) {
  if (!visitor.email) return 'noEmail';
  if (!visitor.consent) return 'noConsent';
  if (visitor.isFollowUpSkipped) return 'skipped';
  return openHouse?.skipsRepresentedVisitors && hasBuyerAgent ? 'represented' : undefined;
}
