import { ScrollView } from 'react-native';
import { radius, shadow, space, themedStyles } from '../../../theme';
import { Appear } from '../Appear';
import { Button } from '../Button';
import { Text } from '../Text';
import { ModalLayer } from './ModalLayer';
import type { Question } from './overlayContext';

export function Dialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  return (
    <ModalLayer label={title} style={styles.layer} onDismiss={() => onAnswer(false)}>
      <Appear from="small" style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {message !== undefined && <Text color="soft">{message}</Text>}
          <Button
            label={confirmLabel}
            look={destructive ? 'danger' : 'primary'}
            style={styles.confirm}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} look="secondary" onPress={() => onAnswer(false)} />
          )}
        </ScrollView>
      </Appear>
    </ModalLayer>
  );
}

const styles = themedStyles((palette) => ({
  layer: { alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  content: { gap: space.sm, padding: 20 },
  confirm: { marginTop: space.md },
}));
