/** The AsyncStorage key that records the dismissal of the notice about fake engines. */
export const NOTICE_DISMISSED_KEY = 'fakeEnginesNoticeDismissed';
