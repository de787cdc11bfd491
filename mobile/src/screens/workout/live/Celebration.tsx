import type { Gain } from '@rackmates/core/records/gains';
import { memo, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear, Column, Icon, Row, Text } from '../../../components/ui';
import { formatKinds, formatRecord, formatRise } from '../../../format/records';
import { useUnit } from '../../../hooks/data/account';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { column, radius, shadow, space, themedStyles } from '../../../theme';

interface CelebrationProps {
  gain: Gain;
  onDone: (next: null) => void;
}

const SHOWN_MS = 3000;
const UNDER_TITLE = 56;

/** Floats over the header for a moment. Taps go through it. */
export const Celebration = memo(function Celebration({ gain, onDone }: CelebrationProps) {
  const unit = useUnit();
  const top = useSafeAreaInsets().top + UNDER_TITLE;
  const title = `New record · ${formatRecord(gain.kind, gain.value, unit)}`;
  const [kinds, rise] = [formatKinds(gain), formatRise(gain, unit)];
  const announcement = `${title}. ${kinds}, ${rise}`;
  useAnnouncement(announcement);
  // A new `announcement` restarts the dismissal timer.
  useEffect(() => {
    const timer = setTimeout(() => onDone(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [announcement, onDone]);
  return (
    <Appear from="small" role="status" style={[styles.layer, { top }]}>
      <Row gap="md" style={styles.card}>
        <Icon name="trophy" size={24} color="onLight" />
        <Column grow>
          <Text variant="strong" color="onLight" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="secondary" color="onLight" numberOfLines={1}>
            {kinds}
          </Text>
        </Column>
        {gain.rise !== null && (
          <Text variant="heading" color="onLight">
            {rise}
          </Text>
        )}
      </Row>
    </Appear>
  );
});

const styles = themedStyles((palette) => ({
  layer: { ...column, position: 'absolute', paddingHorizontal: space.md, pointerEvents: 'none' },
  card: {
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: palette.record,
    boxShadow: shadow.floating,
  },
}));
