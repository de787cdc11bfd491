import type { PickerFilter } from '@rackmates/core/exercises/pickerSections';
import { useDeferredValue, useState } from 'react';
import { FlatList } from 'react-native';
import {
  Button,
  Column,
  EmptyState,
  Header,
  pageContent,
  Screen,
  SearchField,
  Text,
} from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { useDisplay } from '../../hooks/useDisplay';
import type { ScreenProps } from '../../navigation/screenTable';
import { space, themedStyles } from '../../theme';
import { FilterChips } from './FilterChips';
import { PickerRow } from './PickerRow';
import { usePickerItems } from './usePickerItems';
import { useSelection } from './useSelection';

const NO_FILTER: PickerFilter = { muscle: null, equipment: null };
/** Below this height the chips and the keyboard together would leave no room for results. */
const ROOMY_HEIGHT = 700;

export function ExercisePickerScreen({ route: { params } }: ScreenProps<'ExercisePicker'>) {
  const single = Boolean(params?.single);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const typed = useDeferredValue(text.trim());
  const items = usePickerItems(typed, filter);
  const { ids, choose, create, confirm } = useSelection(single);
  const isFiltered = filter.muscle !== null || filter.equipment !== null;
  const showsChips = useDisplay().height >= ROOMY_HEIGHT || typed === '' || isFiltered;

  async function createCustom() {
    const created = await create(text.trim());
    if (!created) return;
    setFilter(NO_FILTER);
    setText(created.name);
  }

  const header = (
    <Header
      title="Exercises"
      wayOut="close"
      actions={
        <Button small look="link" label="Create custom" style={styles.create} onPress={createCustom} />
      }
    >
      <Column gap="xs">
        <SearchField label="Search exercises" value={text} onChangeText={setText} />
        {showsChips && <FilterChips filter={filter} onChange={setFilter} />}
      </Column>
    </Header>
  );
  const nothingFound = (
    <EmptyState icon="search" title="No exercise found" message="Try another word, or make it your own.">
      {typed !== '' && <Button small icon="add" label={`Create “${typed}”`} onPress={createCustom} />}
      {isFiltered && <Button small look="link" label="Clear filters" onPress={() => setFilter(NO_FILTER)} />}
    </EmptyState>
  );
  return (
    <Screen
      hasFields
      header={header}
      footer={
        ids.length > 0 && <Button label={`Add ${formatCount(ids.length, 'exercise')}`} onPress={confirm} />
      }
    >
      <FlatList
        // A new search starts from the top.
        key={`${typed} ${filter.muscle} ${filter.equipment}`}
        data={items}
        initialNumToRender={14}
        windowSize={5}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.exercise.id)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={pageContent}
        ListEmptyComponent={nothingFound}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="overline" color="muted" style={styles.section}>
              {item}
            </Text>
          ) : (
            <PickerRow
              entry={item}
              checked={single ? undefined : ids.includes(item.exercise.id)}
              onPress={() => choose(item)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = themedStyles(() => ({
  create: { paddingHorizontal: 0 },
  section: { paddingHorizontal: space.xs, paddingVertical: space.sm },
}));
