// The server enforces the same limits; see server/openapi.yaml.
export const MAX_NAME_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_LABEL_LENGTH = 300;
export const MAX_ANSWER_LENGTH = 2_000;
export const MAX_NOTICE_LENGTH = 2_000;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_QUESTION_COUNT = 30;
export const MAX_OPTION_COUNT = 30;
export const MAX_PHOTO_COUNT = 30;
export const MAX_SEND_DELAY_HOURS = 72;
export const FREE_OPEN_HOUSE_LIMIT = 3;
export const FREE_VISITOR_LIMIT = 25;
