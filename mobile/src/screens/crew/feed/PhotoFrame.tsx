import { Image, type ImageSource } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row } from '../../../components/ui';
import { useReconnect } from '../../../hooks/crew/useRealtime';
import { space, themedStyles } from '../../../theme';

/** Whatever shape was uploaded, one post never takes over the feed. */
const ASPECTS = { tallest: 4 / 5, widest: 16 / 9 };

interface PhotoFrameProps {
  source: ImageSource | null;
  aspect: number;
  alt: string;
  /** Pills, laid over the foot of the photo. */
  children: ReactNode;
}

export function PhotoFrame({ source, aspect, alt, children }: PhotoFrameProps) {
  const aspectRatio = Math.min(Math.max(aspect, ASPECTS.tallest), ASPECTS.widest);
  const [attempt, setAttempt] = useState(0);
  const failedAttempt = useRef<number>(null);
  useReconnect(() => {
    if (failedAttempt.current === attempt) setAttempt(attempt + 1);
  });
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon name="image-outline" size={44} color="muted" />
      {source && (
        <Image
          key={attempt}
          source={source}
          onError={() => (failedAttempt.current = attempt)}
          recyclingKey={source.uri}
          accessibilityLabel={alt}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row wrap style={styles.pills}>
        {children}
      </Row>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  frame: { width: '100%', alignItems: 'center', justifyContent: 'center', backgroundColor: palette.field },
  pills: { position: 'absolute', left: space.md, right: space.md, bottom: space.md, gap: 6 },
}));
