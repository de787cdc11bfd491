import { NewRivalryScreen } from '../../screens/compete/newRivalry/NewRivalryScreen';
import { RivalryScreen } from '../../screens/compete/rivalry/RivalryScreen';
import type { ScreenTable } from '../screenTable';

export type CompeteParams = {
  Rivalry: { rivalryId: string };
  NewRivalry: { rematchOf?: string } | undefined;
};

export const competeScreens: ScreenTable<CompeteParams> = {
  Rivalry: { path: 'rivalries/:rivalryId', screen: () => RivalryScreen },
  NewRivalry: {
    path: 'new-rivalry',
    screen: () => NewRivalryScreen,
    options: { animation: 'slide_from_bottom' },
  },
};
