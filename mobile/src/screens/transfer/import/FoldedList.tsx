import { useState, type ReactNode } from 'react';
import { Column, Icon, ListGroup, ListRow, SectionTitle, Text } from '../../../components/ui';
import { formatNumber } from '../../../format/numbers';

const SHOWN = { atFirst: 4, more: 40 };

interface FoldedListProps<Item> {
  title: string;
  detail: string;
  explanation?: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** One section of the preview. It starts short, so that every section is within a scroll or two. */
export function FoldedList<Item>({ title, detail, explanation, items, renderRow }: FoldedListProps<Item>) {
  const [shown, setShown] = useState(SHOWN.atFirst);
  if (items.length === 0) return null;
  return (
    <Column role="group" aria-label={title} gap="sm">
      <Column>
        <SectionTitle title={title} detail={detail} />
        {explanation !== undefined && (
          <Text variant="secondary" color="muted">
            {explanation}
          </Text>
        )}
      </Column>
      <ListGroup>
        {items.slice(0, shown).map(renderRow)}
        {items.length > shown && (
          <ListRow
            title={`Show ${formatNumber(Math.min(SHOWN.more, items.length - shown))} more`}
            color="link"
            trailing={<Icon name="chevron-down" size={18} color="link" />}
            onPress={() => setShown(shown + SHOWN.more)}
          />
        )}
      </ListGroup>
    </Column>
  );
}
