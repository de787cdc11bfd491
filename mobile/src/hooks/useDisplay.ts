import { requiredContext } from './requiredContext';

interface Display {
  width: number;
  height: number;
  reducedMotion: boolean;
}

/** The room that the app has, which can be less than the window. */
export const [DisplayContext, useDisplay] = requiredContext<Display>('The display');
