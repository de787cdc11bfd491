import type { Board, BoardRow } from '@rackmates/core/board/contract';
import { chaseOf } from '@rackmates/core/board/ranks';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { formatChase } from '../../../components/compete/raceWords';
import { Button, Card, Column, EmptyState, pageContent, Text } from '../../../components/ui';
import { formatNumber } from '../../../format/numbers';
import { useMe } from '../../../hooks/data/account';
import { radius, space, themedStyles } from '../../../theme';
import { BoardLine } from './BoardLine';
import { Podium } from './Podium';

/** From this row on, the lifter's own is out of sight, so it is repeated under the podium. */
const ROWS_IN_SIGHT = 6;

export function BoardList({ board }: { board: Board }) {
  const navigation = useNavigation();
  const me = useMe();
  const { rows } = board;
  const own = rows.find(({ lifter }) => lifter.id === me.id);
  const isBlank = rows.every(({ xp }) => xp === 0);
  const chase = own && !isBlank ? chaseOf(rows, own, ({ xp }) => xp) : null;
  const gap = chase
    ? formatChase(chase.kind, `${formatNumber(chase.gap)} XP`, chase.rival.lifter.displayName)
    : undefined;
  const line = (row: BoardRow) => (
    <BoardLine row={row} isOwn={row === own} detail={row === own ? gap : undefined} />
  );

  const header = (
    <Column gap="md" style={styles.header}>
      <Podium rows={rows} viewerId={me.id} />
      {isBlank && (
        <Text color="muted" centered>
          {board.week === board.currentWeek
            ? 'A fresh week. The first workout takes the lead.'
            : 'Nobody trained that week.'}
        </Text>
      )}
      {own && rows.indexOf(own) >= ROWS_IN_SIGHT && <Card flush>{line(own)}</Card>}
    </Column>
  );
  const invitation = (
    <EmptyState icon="people" title="Nobody to beat yet" message="Race your friends for XP, every week.">
      <Button small icon="person-add" label="Add friends" onPress={() => navigation.navigate('AddFriends')} />
    </EmptyState>
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ lifter }) => lifter.id}
      // Rows change places, and the list must not scroll after one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={pageContent}
      ListHeaderComponent={header}
      ListFooterComponent={rows.length === 1 ? invitation : null}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, index === 0 && styles.first, index === rows.length - 1 && styles.last]}>
          {line(item)}
        </View>
      )}
    />
  );
}

const styles = themedStyles((palette) => ({
  header: { paddingBottom: space.md },
  cell: { backgroundColor: palette.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
