import { space, themedStyles, TOUCH_TARGET } from '../../../theme';

/** Figures in fixed cells grow only this far with the phone's text size. */
export const CELL_TEXT_SCALE = 1.2;

/** Shared by the set rows and the headings above them. */
export const columns = themedStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  set: { width: TOUCH_TARGET },
  lastTime: { flex: 1, minWidth: TOUCH_TARGET },
  load: { width: 70 },
  reps: { width: 54, marginHorizontal: 6 },
  check: { width: 48 },
}));
