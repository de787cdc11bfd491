import { createScreenRequest } from '../../navigation/screenRequest';

/** Settles with whether the lifter left the Paywall as premium. */
export const paywallRequest = createScreenRequest(false);
