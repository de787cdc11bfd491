import { useState, type ReactElement } from 'react';
import { Button, ListGroup } from '../../components/ui';
import { formatCount } from '../../format/numbers';

interface FoldedListProps<Item> {
  items: readonly Item[];
  noun: string;
  shownAtFirst: number;
  row: (item: Item, index: number) => ReactElement;
}

/** The top of a list, with a button for the rest. */
export function FoldedList<Item>({ items, noun, shownAtFirst, row }: FoldedListProps<Item>) {
  const [unfolded, setUnfolded] = useState(false);
  const label = unfolded ? 'Show fewer' : `Show all ${formatCount(items.length, noun)}`;
  return (
    <ListGroup>
      {(unfolded ? items : items.slice(0, shownAtFirst)).map(row)}
      {items.length > shownAtFirst && (
        <Button small look="link" label={label} onPress={() => setUnfolded(!unfolded)} />
      )}
    </ListGroup>
  );
}
