import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import { MINUTE } from '@rackmates/core/time/spans';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { Button, Header, IconButton, useMenu } from '../../../components/ui';
import { useDisplay } from '../../../hooks/useDisplay';
import { useNow } from '../../../hooks/useNow';
import { themedStyles } from '../../../theme';
import { useRivalryActions } from '../useRivalryActions';
import { Standings } from './Standings';
import { StandingsSheet } from './StandingsSheet';
import { StateBanner } from './StateBanner';

/** How many standings fit above a chat that is still worth reading. A banner takes the room of two. */
function rowsThatFit(screenHeight: number, hasBanner: boolean) {
  const rows = screenHeight >= 800 ? 5 : screenHeight >= 640 ? 3 : 2;
  return hasBanner ? rows - 2 : rows;
}

export function RivalryHeader({ rivalry }: { rivalry: Rivalry }) {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const { leave, cancel } = useRivalryActions(rivalry);
  const [showsEveryone, setShowsEveryone] = useState(false);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const timing = useRivalryWords(rivalry).timing(useNow(MINUTE));
  const { state, standings, myStatus } = rivalry;
  const room = rowsThatFit(useDisplay().height, state !== 'active');
  const title = rivalryTitle(rivalry);
  const showsStandings = !isTyping && room >= 2 && (state === 'active' || state === 'ended');
  const overflows = standings.length > room;

  const openMenu = () =>
    showMenu({
      title,
      items: [
        { label: 'Standings and rules', icon: 'podium-outline', onPress: () => setShowsEveryone(true) },
        state === 'pending'
          ? { label: 'Cancel rivalry', icon: 'close-circle-outline', destructive: true, onPress: cancel }
          : {
              label: state === 'active' ? 'Leave rivalry' : 'Remove from my list',
              icon: 'exit-outline',
              destructive: true,
              onPress: async () => (await leave()) && navigation.goBack(),
            },
      ],
    });
  const menuButton = (
    <IconButton label="Rivalry options" icon="ellipsis-horizontal" ground="veil" onPress={openMenu} />
  );

  return (
    <Header tone="rivalry" title={title} subtitle={timing} actions={myStatus === 'joined' && menuButton}>
      {!isTyping && state !== 'active' && <StateBanner rivalry={rivalry} />}
      {showsStandings && <Standings rivalry={rivalry} most={overflows ? Math.max(2, room - 1) : room} />}
      {showsStandings && overflows && (
        <Button
          small
          look="secondary"
          label={`See all ${standings.length}`}
          style={styles.seeAll}
          onPress={() => setShowsEveryone(true)}
        />
      )}
      <OfflineBanner />
      {showsEveryone && <StandingsSheet rivalry={rivalry} onClose={() => setShowsEveryone(false)} />}
    </Header>
  );
}

const styles = themedStyles((palette) => ({
  seeAll: { backgroundColor: palette.shade },
}));
