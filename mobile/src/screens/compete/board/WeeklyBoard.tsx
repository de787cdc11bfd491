import type { Day } from '@rackmates/core/time/day';
import { useState } from 'react';
import { Column, QueryState, Scroll } from '../../../components/ui';
import { useBoard } from '../../../hooks/query/board';
import { BoardList } from './BoardList';
import { WeekPager } from './WeekPager';

export function WeeklyBoard() {
  const [earlierWeek, setEarlierWeek] = useState<Day>();
  const current = useBoard();
  const shown = useBoard(earlierWeek);
  return (
    <Column grow>
      {current.data && (
        <WeekPager
          current={current.data}
          week={earlierWeek ?? current.data.week}
          onChange={(week) => setEarlierWeek(week === current.data.week ? undefined : week)}
          onWeekOver={() => void current.refetch()}
        />
      )}
      {shown.data ? (
        <BoardList key={shown.data.week} board={shown.data} />
      ) : (
        <Scroll>
          <QueryState query={shown} count={5} height={72} />
        </Scroll>
      )}
    </Column>
  );
}
