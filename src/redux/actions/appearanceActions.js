import { APPEARANCE_SET } from '../types/appearanceTypes';

export const setAppearance = (appearance) => ({ type: APPEARANCE_SET, appearance });
