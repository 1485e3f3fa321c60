export const TOUR_STARTED = 'tour/started';
export const TOUR_FINISHED = 'tour/finished';
