import { Card, EmptyState } from '../../../components/ui';
import { themedStyles } from '../../../theme';

export function NoPhotoYet({ hasCamera }: { hasCamera: boolean }) {
  return (
    <Card flush style={styles.place}>
      {hasCamera ? (
        <EmptyState icon="camera" title="Show your crew" message="Your workout’s figures go on the photo." />
      ) : (
        <EmptyState
          icon="images"
          title="The camera is off"
          message="You can allow it for Rackmates in your phone’s settings."
        />
      )}
    </Card>
  );
}

const styles = themedStyles(() => ({
  place: { flex: 1, justifyContent: 'center' },
}));
