export const APPEARANCE_SET = 'appearance/set';
