import { useDisplay } from '../useDisplay';

/** True where three large figures do not fit side by side. */
export const useIsNarrow = (): boolean => useDisplay().width < 380;
