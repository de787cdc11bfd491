import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { useNavigation } from '@react-navigation/native';
import { formatPeople } from '../../../components/compete/raceWords';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { Appear, Card, Perk, Row, Screen, Scroll, Text } from '../../../components/ui';
import { useMe } from '../../../hooks/data/account';
import { space, themedStyles } from '../../../theme';
import { Face } from '../Faces';
import { InvitationButtons } from '../InvitationButtons';
import { METRIC_LOOKS } from '../metrics';
import { RivalryHeader } from './RivalryHeader';

export function Invitation({ rivalry }: { rivalry: Rivalry }) {
  const navigation = useNavigation();
  const me = useMe();
  const words = useRivalryWords(rivalry);
  const { icon, rule } = METRIC_LOOKS[rivalry.metric];
  const others = rivalry.invited.filter(({ id }) => id !== me.id).map(words.name);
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
        <Appear from="small" style={styles.faceOff}>
          <Row aria-hidden gap="lg">
            <Face lifter={rivalry.creator} size={84} ring="streak" />
            <Text variant="figure" color="streak">
              VS
            </Text>
            <Face lifter={me} size={84} ring="link" />
          </Row>
          <Text role="heading" variant="cardTitle" centered>
            {words.headline()}
          </Text>
        </Appear>
        <Card gap="lg">
          <Perk icon={icon} color="streak" title="How to win" detail={rule} />
          <Perk
            icon="flag"
            color="link"
            title={`Until ${words.lastDay}`}
            detail={`${start} Joining is free.`}
          />
          {others.length > 0 && (
            <Perk icon="people" color="gain" title="Also invited" detail={formatPeople(others, Infinity)} />
          )}
        </Card>
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  faceOff: { alignItems: 'center', gap: space.md, paddingTop: space.xl, paddingBottom: space.md },
}));
