import type { ScreenTable } from '../screenTable';

export type CrewParams = {
  AddFriends: undefined;
  Lifter: { userId: string };
  PostSelfie: { workoutId: string };
  BlockedPeople: undefined;
};

export const crewScreens: ScreenTable<CrewParams> = {}; // SEED
