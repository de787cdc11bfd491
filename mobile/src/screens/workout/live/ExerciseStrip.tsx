import { isOpen, type Block } from '@rackmates/core/live/draft';
import { memo, useEffect, useRef, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { Tap, Text } from '../../../components/ui';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useDisplay } from '../../../hooks/useDisplay';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';

interface ExerciseStripProps {
  blocks: Block[];
  currentBlockId: string | undefined;
  onChoose: (block: Block) => void;
}

interface ExerciseChipProps extends Pick<ExerciseStripProps, 'onChoose'> {
  block: Block;
  /** Given to the current exercise's chip. */
  currentRef: Ref<View> | undefined;
}

/** How much of the chip before the current one stays in sight. */
const PEEK = 72;

const ExerciseChip = memo(function ExerciseChip({ block, currentRef, onChoose }: ExerciseChipProps) {
  const { name } = useExerciseLookup()(block.exerciseId);
  const [done, planned] = [block.rows.filter((row) => !isOpen(row)).length, block.rows.length];
  const color = currentRef ? 'onLight' : 'text';
  return (
    <Tap
      label={`Go to ${name}, ${done} of ${planned} sets`}
      style={styles.target}
      onPress={() => onChoose(block)}
    >
      <View ref={currentRef} style={[styles.chip, currentRef && styles.current]}>
        <Text variant="label" color={color} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary" color={color} tabular>
          {`${done}/${planned}`}
        </Text>
      </View>
    </Tap>
  );
});

export function ExerciseStrip({ blocks, currentBlockId, onChoose }: ExerciseStripProps) {
  const { reducedMotion } = useDisplay();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const current = useRef<View>(null);
  useEffect(() => {
    if (!content.current) return;
    current.current?.measureLayout(content.current, (left) =>
      scroll.current?.scrollTo({ x: Math.max(0, left - PEEK), animated: !reducedMotion }),
    );
  }, [currentBlockId, reducedMotion]);
  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
    >
      <View ref={content} collapsable={false} style={styles.chips}>
        {blocks.map((block) => (
          <ExerciseChip
            key={block.id}
            block={block}
            currentRef={block.id === currentBlockId ? current : undefined}
            onChoose={onChoose}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = themedStyles((palette) => ({
  chips: { flexDirection: 'row', gap: 6, paddingHorizontal: space.md },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.shade,
  },
  current: { backgroundColor: palette.text },
  name: { maxWidth: 180 },
}));
