import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import { MINUTE } from '@rackmates/core/time/spans';
import { useNavigation } from '@react-navigation/native';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import {
  Card,
  Column,
  CountBadge,
  Icon,
  IconDisc,
  Pill,
  RecordPill,
  Row,
  Tap,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { Faces } from '../Faces';
import { InvitationButtons } from '../InvitationButtons';
import { METRIC_LOOKS } from '../metrics';

export function RivalryCard({ rivalry }: { rivalry: Rivalry }) {
  const navigation = useNavigation();
  const words = useRivalryWords(rivalry);
  const timing = words.timing(useNow(MINUTE));
  const { id, metric, state, myStatus, standings, invited, unread } = rivalry;
  const isHot = state === 'active' || myStatus === 'invited';
  const place = state === 'active' || state === 'ended' ? words.place : undefined;
  const PlacePill = words.own?.rank === 1 && words.own.score > 0 ? RecordPill : Pill;
  const title = rivalryTitle(rivalry);

  return (
    <Card tone={isHot ? 'rivalry' : undefined} gap="md">
      <Tap
        label={[title, place, unread > 0 && `${unread} unread`].filter(Boolean).join(', ')}
        accessibilityHint={`${words.headline()}. ${timing}`}
        onPress={() => navigation.navigate('Rivalry', { rivalryId: id })}
      >
        <Column gap="md">
          <Row gap="md">
            <IconDisc
              icon={METRIC_LOOKS[metric].icon}
              color={isHot ? 'text' : 'streak'}
              ground={isHot ? 'veil' : 'track'}
            />
            <Column grow>
              <Text variant="cardTitle">{title}</Text>
              <Text variant="secondary" color={isHot ? 'onRivalry' : 'muted'}>
                {timing}
              </Text>
            </Column>
            {unread > 0 && (
              <Row gap="xs">
                <Icon name="chatbubble" size={16} />
                <CountBadge count={unread} />
              </Row>
            )}
          </Row>
          <Row gap="sm">
            <Faces
              lifters={[...standings.map(({ lifter }) => lifter), ...(state === 'pending' ? invited : [])]}
            />
            <Text variant="label" numberOfLines={2} grow>
              {words.headline()}
            </Text>
            {place !== undefined && (
              <Column>
                <PlacePill text={place} />
              </Column>
            )}
          </Row>
        </Column>
      </Tap>
      {myStatus === 'invited' && <InvitationButtons rivalry={rivalry} onAmber />}
    </Card>
  );
}
