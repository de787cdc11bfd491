import { createSearch } from '@rackmates/core/exercises/search';
import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Unread } from '../../../components/progress/Unread';
import { Card, EmptyState, Header, pageContent, Screen, SearchField } from '../../../components/ui';
import { useExerciseLookup } from '../../../hooks/data/account';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useToday } from '../../../hooks/useNow';
import { space, themedStyles } from '../../../theme';
import { NoRecords } from './NoRecords';
import { RecordRow } from './RecordRow';
import { useLatestRecords } from './useLatestRecords';

export function RecordsScreen() {
  const today = useToday();
  const { firstOpenDay } = usePremium();
  const exerciseOf = useExerciseLookup();
  const { data: records, ...reading } = useLatestRecords();
  const [typed, setTyped] = useState('');
  const search = useMemo(
    () => createSearch(records?.map(({ exerciseId }) => exerciseOf(exerciseId)) ?? []),
    [records, exerciseOf],
  );
  const found = typed.trim() === '' ? null : new Set(search(typed, () => true).map(({ id }) => id));

  function whyEmpty() {
    if (!records) return <Unread stored={reading} count={6} height={64} />;
    if (records.length === 0) return <NoRecords />;
    return <EmptyState icon="search" title="No record matches" message="Try the lift’s name, or a muscle." />;
  }

  return (
    <Screen
      hasFields
      header={
        <Header title="Records">
          <SearchField label="Search records" value={typed} onChangeText={setTyped} />
        </Header>
      }
    >
      <FlatList
        data={found ? records?.filter(({ exerciseId }) => found.has(exerciseId)) : records}
        keyExtractor={({ exerciseId }) => exerciseId}
        renderItem={({ item }) => (
          <Card flush style={styles.row}>
            <RecordRow history={item} today={today} firstOpenDay={firstOpenDay} />
          </Card>
        )}
        ListEmptyComponent={whyEmpty()}

        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageContent}
      />
    </Screen>
  );
}

const styles = themedStyles(() => ({
  row: { marginBottom: space.sm },
}));
