import type { Post } from '@rackmates/core/posts/contract';
import { useMemo } from 'react';
import { photoSource } from '../../../api/posts';
import { Pill, RecordPill } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { useApi } from '../../../hooks/useApi';
import { PhotoFrame } from './PhotoFrame';

export function PostPhoto({ post: { imageKey, aspect, author, workout } }: { post: Post }) {
  const api = useApi();
  const unit = useUnit();
  // In a browser, expo-image fetches a source with headers again whenever the object changes.
  const source = useMemo(() => photoSource(api, imageKey), [api, imageKey]);
  const volume = workout.volumeKg > 0 ? ` · ${formatWeight(workout.volumeKg, unit)}` : '';
  return (
    <PhotoFrame source={source} aspect={aspect} alt={`${author.displayName}’s selfie`}>
      <Pill ground="logged" text={workout.name + volume} />
      {workout.prs > 0 && <RecordPill text={formatCount(workout.prs, 'PR')} />}
    </PhotoFrame>
  );
}
