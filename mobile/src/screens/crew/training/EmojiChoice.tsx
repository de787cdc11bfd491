import { CHEER_EMOJI, type CheerEmoji } from '@rackmates/core/crew/cheers';
import { useState } from 'react';
import { Icon, Row, Sheet, Tap, Text } from '../../../components/ui';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';

const NAMES: Record<CheerEmoji, string> = {
  '🔥': 'On fire',
  '💪': 'Strong',
  '👏': 'Respect',
  '🚀': 'Send it',
  '🏆': 'Champion',
  '😤': 'One more',
};

interface EmojiChoiceProps {
  emoji: CheerEmoji;
  onChange: (emoji: CheerEmoji) => void;
}

/** Chosen once for the whole row, so that a cheer stays one tap. */
export function EmojiChoice({ emoji, onChange }: EmojiChoiceProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tap label="Change emoji" style={styles.opener} onPress={() => setOpen(true)}>
        <Row gap="xs" style={styles.current}>
          <Text>{emoji}</Text>
          <Icon name="chevron-down" size={14} color="muted" />
        </Row>
      </Tap>
      {isOpen && (
        <Sheet title="Cheer with" onClose={() => setOpen(false)}>
          <Row role="radiogroup" aria-label="Emoji" wrap gap="sm">
            {CHEER_EMOJI.map((option) => (
              <Tap
                key={option}
                role="radio"
                label={NAMES[option]}
                aria-checked={option === emoji}
                style={[styles.option, option === emoji && styles.chosen]}
                onPress={() => {
                  onChange(option);
                  setOpen(false);
                }}
              >
                <Text variant="title">{option}</Text>
                <Text variant="caption">{NAMES[option]}</Text>
              </Tap>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const styles = themedStyles((palette) => ({
  opener: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  current: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderWidth: 2,
    borderColor: palette.clear,
    borderRadius: radius.button,
    backgroundColor: palette.track,
  },
  chosen: { borderColor: palette.link, backgroundColor: palette.actionTint },
}));
