import { useState } from 'react';
import { reasonFor } from '../../../api/ApiError';
import { buildPhotoArchiveSource } from '../../../api/posts';
import { RestoreProgress } from '../../../components/sync/RestoreProgress';
import { Header, Notice, Screen, Scroll, Text } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { useSyncStatus } from '../../../hooks/data/sync';
import { useLifetimeTotals } from '../../../hooks/data/totals';
import { useApi } from '../../../hooks/useApi';
import { useToday } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import type { TextFile } from '../../../services/files/files';
import { useAppDispatch } from '../../../store/hooks';
import { exportAccount, exportSets, type Exporter } from '../../../store/transfer/exporting';
import { JobProgress } from '../JobProgress';
import { usePacedJob } from '../usePacedJob';
import { ExportCard } from './ExportCard';

export function ExportScreen() {
  const dispatch = useAppDispatch();
  const api = useApi();
  const { files } = useServices();
  const today = useToday();
  const totals = useLifetimeTotals();
  const { isOffline, restoring } = useSyncStatus();
  const [problem, setProblem] = useState<string | null>(null);
  const { running, run, stop } = usePacedJob((error) => setProblem(reasonFor(error)));

  const share = (exporter: Exporter, file: Omit<TextFile, 'text'>) =>
    run('Preparing your file', async (pace) => {
      setProblem(null);
      const text = await dispatch(exporter(pace));
      await pace(1);
      await files.share({ ...file, text });
    });

  const sharePhotos = () =>
    run('Fetching your photos', async (pace) => {
      setProblem(null);
      const name = `rackmates-photos-${today}.zip`;
      const archive = await files.downloadArchive({ name, ...buildPhotoArchiveSource(api) });
      await pace(1);
      await archive.share();
    });

  const offlineMessage = isOffline ? 'You’re offline. This one needs a connection.' : null;
  const footer = running ? (
    <JobProgress job={running} onStop={stop} />
  ) : (
    problem !== null && <Notice kind="error" message={problem} />
  );
  return (
    <Screen header={<Header title="Export" />} footer={footer}>
      <Scroll>
        <Text color="muted">Your training is yours. Take all of it with you, free, whenever you like.</Text>
        <RestoreProgress />
        <ExportCard
          tone="logged"
          icon="grid"
          title="Every set"
          summary={
            totals.sets > 0
              ? `${formatCount(totals.sets, 'set')} in ${formatCount(totals.workouts, 'workout')}`
              : 'No finished workouts yet'
          }
          detail="One row for each set. It opens in any spreadsheet, and imports back into Rackmates."
          label="Export CSV"
          obstacle={restoring && 'Ready once your training is restored.'}
          onPress={() => share(exportSets, { name: `rackmates-sets-${today}.csv`, mimeType: 'text/csv' })}
        />
        <ExportCard
          tone="action"
          icon="archive"
          title="Your whole account"
          summary="Everything we hold about you"
          detail="Profile, workouts, records, splits, crew, posts and rivalries."
          label="Export JSON"
          obstacle={offlineMessage}
          onPress={() =>
            share(exportAccount, { name: `rackmates-account-${today}.json`, mimeType: 'application/json' })
          }
        />
        <ExportCard
          tone="rivalry"
          icon="images"
          title="Your photos"
          summary="Every selfie you have posted"
          detail="One JPEG for each post, with a list of their dates and captions."
          label="Export ZIP"
          obstacle={offlineMessage}
          onPress={sharePhotos}
        />
      </Scroll>
    </Screen>
  );
}
