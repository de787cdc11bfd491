import { latestRecords } from '@rackmates/core/progress/climb';
import { useMemo } from 'react';
import { useRecordEntries } from '../../../hooks/data/records';

export function useLatestRecords() {
  const { data: entries, ...reading } = useRecordEntries();
  return { ...reading, data: useMemo(() => entries && latestRecords(entries), [entries]) };
}
