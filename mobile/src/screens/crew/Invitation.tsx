import { useNavigation } from '@react-navigation/native';
import { Button, Card, Column, Perk, Text } from '../../components/ui';
import { ShareHandleCard } from './people/ShareHandleCard';

/** What Crew shows a lifter who has no friends yet. */
export function Invitation() {
  const navigation = useNavigation();
  return (
    <>
      <Card gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="figure">
            Bring your crew
          </Text>
          <Text color="muted">Add friends, and nobody trains alone.</Text>
        </Column>
        <Perk icon="pulse" color="gain" title="See who’s training" detail="Live, down to the exercise" />
        <Perk
          icon="flame"
          color="record"
          title="Cheer them mid-set"
          detail="It lands right on their screen"
        />
        <Perk icon="camera" color="like" title="Share gym selfies" detail="Only your friends see them" />
        <Button icon="person-add" label="Find friends" onPress={() => navigation.navigate('AddFriends')} />
      </Card>
      <ShareHandleCard />
    </>
  );
}
