import { useMe, useUnit } from '../../hooks/data/account';
import { rivalryWords } from './rivalryWords';

export const useRivalryWords = (rivalry: Parameters<typeof rivalryWords>[0]) =>
  rivalryWords(rivalry, useMe().id, useUnit());
