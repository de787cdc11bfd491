import { Button, Card, Column, IconDisc, Row, Text, type IconName } from '../../../components/ui';
import type { Tone } from '../../../theme';

interface ExportCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  summary: string;
  detail: string;
  label: string;
  /** Why it cannot be exported right now. */
  obstacle: string | null;
  onPress: () => unknown;
}

export function ExportCard({ tone, icon, title, summary, detail, obstacle, ...button }: ExportCardProps) {
  return (
    <Card tone={tone} gap="md">
      <Row gap="md">
        <IconDisc icon={icon} color="text" ground="veil" />
        <Column grow>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary">{summary}</Text>
        </Column>
      </Row>
      <Text>{detail}</Text>
      <Button small look="light" icon="share-outline" disabled={obstacle !== null} {...button} />
      {obstacle !== null && (
        <Text variant="secondary" centered>
          {obstacle}
        </Text>
      )}
    </Card>
  );
}
