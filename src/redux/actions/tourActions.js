import { TOUR_FINISHED, TOUR_STARTED } from '../types/tourTypes';

export const startTour = () => ({ type: TOUR_STARTED });
export const finishTour = () => ({ type: TOUR_FINISHED });
