import { ScrollView } from 'react-native';
import { Button, EmptyState } from '../../../components/ui';
import type { PhotoSource } from '../../../services/photos/photos';
import { radius, themedStyles } from '../../../theme';

interface PhotoChoiceProps {
  hasCamera: boolean;
  onChoose: (source: PhotoSource) => unknown;
}

/** Holds the photo's place until there is one. */
export function PhotoChoice({ hasCamera, onChoose }: PhotoChoiceProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.place}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon={hasCamera ? 'camera' : 'images'}
        title="Show your crew"
        message={
          hasCamera
            ? 'Your workout’s figures go on the photo.'
            : 'The camera is off for Rackmates. You can allow it in your phone’s settings.'
        }
      >
        {hasCamera && <Button small icon="camera" label="Take a photo" onPress={() => onChoose('camera')} />}
        <Button
          small
          look={hasCamera ? 'secondary' : 'primary'}
          icon="images"
          label="Choose from library"
          onPress={() => onChoose('library')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = themedStyles((palette) => ({
  place: { flex: 1, borderRadius: radius.card, backgroundColor: palette.card },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
