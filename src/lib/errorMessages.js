import { FREE_OPEN_HOUSE_LIMIT, MAX_PHOTO_COUNT } from '../constants/limits';

const UNREACHABLE_MESSAGE = 'Doorbook can’t be reached. Check your connection and try again.';

const MESSAGES_BY_CODE = {
  unreachable: UNREACHABLE_MESSAGE,
  unavailable: 'Doorbook is having trouble right now. Try again in a moment.',
  unauthenticated: 'Your session has ended. Please sign in again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  invalid_credentials: 'That email and password don’t match.',
  wrong_password: 'That password isn’t right.',
  wrong_code: 'That code isn’t right, or it has expired.',
  email_taken: 'That email already has a Doorbook account.',
  identity_taken: 'That account is already linked to another Doorbook account.',
  identity_mismatch: 'That isn’t the account linked to Doorbook. Try again with the linked one.',
  invalid_code: 'That took too long to finish. Please try again.',
  provider_unavailable: 'That way to sign in isn’t available right now. Use another one.',
  authorization_failed: 'Your account couldn’t be confirmed. Please try again.',
  last_login_method: 'This is your only way to sign in. Add another one first.',
  reauthentication_required: 'That took a while. Please confirm it’s you again.',
  plan_limit_reached: `The free plan includes ${FREE_OPEN_HOUSE_LIMIT} open houses a month, and this month is full.`,
  premium_required: 'This needs Doorbook Premium.',
  purchases_unavailable: 'Purchases aren’t available in this version of Doorbook.',
  invalid_purchase: 'The store couldn’t confirm this purchase.',
  purchase_taken: 'This purchase belongs to another Doorbook account.',
  not_found: 'This, or what it belongs to, is no longer in your account.',
  record_deleted: 'This was deleted on another device.',
  parent_deleted: 'Its listing or open house was deleted on another device.',
  has_new_visitors: 'More visitors signed in since you chose to delete it, so it was kept.',
  question_has_answers: 'A question that visitors have answered can’t change its type.',
  reopen_expired: 'It’s too late to reopen this open house.',
  open_house_not_ended: 'Follow-ups go out once the open house has ended.',
  template_missing: 'Choose an email template for this open house first.',
  follow_up_unavailable: 'There is no follow-up to send to this visitor.',
  crm_not_configured: 'Add your CRM’s address in Settings first.',
  email_refused: 'The mail server refused this address. Check it and try again.',
  photo_limit_reached: `A listing can have up to ${MAX_PHOTO_COUNT} photos.`,
  invalid_image: 'This file isn’t a photo that Doorbook can read.',
  too_large: 'This is too large to upload.',
  validation_failed: 'Some details weren’t accepted. Check them and try again.',
};

const PASSWORD_MESSAGES_BY_CODE = {
  weak_password: 'That password is too easy to guess. Add another word or two.',
  too_long: 'That password is too long. Use at most 72 characters, or fewer with accents or emoji.',
};

export const INVALID_EMAIL_MESSAGE = 'That doesn’t look like an email address.';
export const STORAGE_FAILURE_MESSAGE = 'Not saved: this device is out of space. Free some up and try again.';

/** Turns an ApiError, or the `error` of a failed mutation, into the user's words. */
export function describeError(error) {
  return MESSAGES_BY_CODE[error?.code] ?? 'Something went wrong. Please try again.';
}

export function describePasswordError(code) {
  return PASSWORD_MESSAGES_BY_CODE[code];
}

/** Returns a message for each field of an account form that an ApiError is about. */
export function describeFieldErrors({ code, fields = {} }) {
  return {
    name: fields.name && 'Enter your name.',
    email: code === 'email_taken' ? MESSAGES_BY_CODE[code] : fields.email && INVALID_EMAIL_MESSAGE,
    password: code === 'wrong_password' ? MESSAGES_BY_CODE[code] : describePasswordError(fields.password),
  };
}
