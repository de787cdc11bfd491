import { Button, Card, Column, ProgressBar, Row, Text } from '../../components/ui';
import type { RunningJob } from './usePacedJob';

export function JobProgress({ job, onStop }: { job: RunningJob; onStop: () => void }) {
  return (
    <Card>
      <Row gap="lg">
        <Column grow gap="sm">
          <Row gap="sm">
            <Text variant="strong" grow>
              {job.title}
            </Text>
            <Text variant="secondary" color="muted" tabular>
              {Math.round(job.fraction * 100)}%
            </Text>
          </Row>
          <ProgressBar label={job.title} fraction={job.fraction} color="actionBright" />
        </Column>
        <Button small look="secondary" label="Stop" onPress={onStop} />
      </Row>
    </Card>
  );
}
