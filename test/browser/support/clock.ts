import { getInstantOnDate, getLocalDate } from '@katori/core/days/localDate';

const START_HOUR = 13;

/**
 * A page's clock starts at the most recent 13:00 in Kolkata, the tests' time zone. No test then
 * crosses midnight, and the clock stays within a day of the server's.
 */
export const TODAY = getLocalDate(new Date(), START_HOUR);
export const DEFAULT_START_TIME = getInstantOnDate(TODAY, `${START_HOUR}:00`, 0);
