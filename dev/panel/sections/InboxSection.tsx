import { Column, Row, Text } from '@rackmates/mobile/src/components/ui';
import { useQuery } from '@tanstack/react-query';
import { codeIn } from '../../server/mailedCode';
import { newestMail } from '../devApi';
import { PanelSection } from '../PanelSection';

export function InboxSection() {
  const { data: mail } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => newestMail(),
    refetchInterval: 1000,
  });
  if (!mail)
    return <PanelSection title="Inbox" hint="Sign in with any address, and its code arrives here." />;
  return (
    <PanelSection title="Inbox">
      <Row gap="md">
        <Column grow>
          <Text variant="strong" numberOfLines={1}>
            {mail.to}
          </Text>
          <Text variant="secondary" color="muted">
            {mail.subject}
          </Text>
        </Column>
        <Text variant="figure" color="record" tabular selectable>
          {codeIn(mail.text)}
        </Text>
      </Row>
    </PanelSection>
  );
}
