import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import { MINUTE } from '@rackmates/core/time/spans';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { Button, Header, IconButton, useMenu } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/data/sync';
import { useDisplay } from '../../../hooks/useDisplay';
import { useNow } from '../../../hooks/useNow';
import { column, space, themedStyles } from '../../../theme';
import { useRivalryActions } from '../useRivalryActions';
import { Standings } from './Standings';
import { StandingsSheet } from './StandingsSheet';
import { StateBanner } from './StateBanner';

const TALL_SCREEN = 800;
const SHORT_WINDOW = 480;

/** How many standings fit above a chat that is still worth reading. */
function rowsThatFit({ state }: Rivalry, screenHeight: number) {
  const isTall = screenHeight >= TALL_SCREEN;
  if (state === 'active') return isTall ? 5 : 3;
  return state === 'ended' && isTall ? 4 : 0;
}

export function RivalryHeader({ rivalry }: { rivalry: Rivalry }) {
  const navigation = useNavigation();
  const showMenu = useMenu();
  const { leave, cancel } = useRivalryActions(rivalry);
  const [showsEveryone, setShowsEveryone] = useState(false);
  const { height } = useDisplay();
  const isCramped = useKeyboardState(({ isVisible }) => isVisible) || height < SHORT_WINDOW;
  const isOffline = useIsOffline();
  const timing = useRivalryWords(rivalry).timing(useNow(MINUTE));
  const { state, standings, myStatus } = rivalry;
  const room = rowsThatFit(rivalry, height);
  const title = rivalryTitle(rivalry);
  const showsStandings = !isCramped && room > 0;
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
    <>
      <Header tone="rivalry" title={title} subtitle={timing} actions={myStatus === 'joined' && menuButton}>
        {!isCramped && myStatus === 'joined' && state !== 'active' && <StateBanner rivalry={rivalry} />}
        {showsStandings && <Standings rivalry={rivalry} most={overflows ? room - 1 : room} />}
        {showsStandings && overflows && (
          <Button
            small
            look="secondary"
            label={`See all ${standings.length}`}
            style={styles.seeAll}
            onPress={() => setShowsEveryone(true)}
          />
        )}
      </Header>
      {isOffline && !isCramped && (
        <View style={styles.offline}>
          <OfflineBanner />
        </View>
      )}
      {showsEveryone && <StandingsSheet rivalry={rivalry} onClose={() => setShowsEveryone(false)} />}
    </>
  );
}

const styles = themedStyles((palette) => ({
  offline: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
  seeAll: { backgroundColor: palette.shade },
}));
