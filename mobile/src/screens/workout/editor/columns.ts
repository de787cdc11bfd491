import { themedStyles, TOUCH_TARGET } from '../../../theme';

/** Figures in fixed cells grow only this far with the phone's text size. */
export const CELL_TEXT_SCALE = 1.2;

/** Shared by the set rows and the headings above them. On a narrow phone the fields give way before last time does. */
export const columns = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    borderLeftWidth: 3,
    borderLeftColor: palette.clear,
  },
  set: { width: TOUCH_TARGET },
  lastTime: { flexGrow: 1, flexBasis: 78, minWidth: 0 },
  load: { flexShrink: 1, width: 70, minWidth: 62 },
  reps: { flexShrink: 1, width: 54, minWidth: TOUCH_TARGET, marginHorizontal: 6 },
  check: { flexShrink: 1, width: 48, minWidth: TOUCH_TARGET },
}));
