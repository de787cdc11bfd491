export type TabParams = {
  Log: undefined;
  Crew: undefined;
  Compete: { segment?: 'board' | 'rivalries' } | undefined;
  Progress: undefined;
  Profile: undefined;
};
