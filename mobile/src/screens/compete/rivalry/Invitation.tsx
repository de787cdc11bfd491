import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { useNavigation } from '@react-navigation/native';
import { formatPeople } from '../../../components/compete/raceWords';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { Card, Perk, Screen, Scroll, SectionTitle } from '../../../components/ui';
import { InvitationButtons } from '../InvitationButtons';
import { METRIC_LOOKS } from '../metrics';
import { RivalryHeader } from './RivalryHeader';

export function Invitation({ rivalry }: { rivalry: Rivalry }) {
  const navigation = useNavigation();
  const words = useRivalryWords(rivalry);
  const { icon, rule } = METRIC_LOOKS[rivalry.metric];
  const start =
    rivalry.state === 'pending'
      ? 'It starts the moment someone joins.'
      : 'What you have lifted since it started counts too.';
  return (
    <Screen
      header={<RivalryHeader rivalry={rivalry} />}
      footer={<InvitationButtons rivalry={rivalry} onDeclined={() => navigation.goBack()} />}
    >
      <Scroll>
        <SectionTitle title={rivalry.state === 'pending' ? 'The terms' : words.headline()} />
        <Card gap="lg">
          <Perk icon={icon} color="streak" title="How to win" detail={rule} />
          <Perk icon="flag" color="link" title={`Until ${words.lastDay}`} detail={start} />
          <Perk
            icon="people"
            color="gain"
            title="Invited"
            detail={`${formatPeople(rivalry.invited.map(words.name), Infinity)}. Joining is free.`}
          />
        </Card>
      </Scroll>
    </Screen>
  );
}
