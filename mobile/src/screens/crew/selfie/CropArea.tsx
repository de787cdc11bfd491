import { moveCrop, widestCrop, zoomCrop, type Crop, type Size } from '@rackmates/core/posts/crop';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { palette, radius, space, themedStyles } from '../../../theme';
import type { Selfie } from './useSelfiePhoto';

export interface CropProps {
  selfie: Selfie;
  onChange: (change: (selfie: Selfie) => Crop) => void;
}

const MARGIN = space.md;
/** The photo is laid out once at this width and then only transformed, so a pinch never decodes it again. */
const LAID_OUT_WIDTH = 800;

function Stage({ selfie: { photo, crop }, onChange, room }: CropProps & { room: Size }) {
  const frame = widestCrop(room, crop.width / crop.height);
  const pointsPerPixel = frame.width / crop.width;
  const [left, top] = [frame.x + MARGIN, frame.y + MARGIN];

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onChange((last) =>
        moveCrop(photo, last.crop, { x: -changeX / pointsPerPixel, y: -changeY / pointsPerPixel }),
      ),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onChange((last) => zoomCrop(photo, last.crop, scaleChange)));

  const placement = {
    height: (LAID_OUT_WIDTH * photo.height) / photo.width,
    transform: [
      { translateX: left - crop.x * pointsPerPixel },
      { translateY: top - crop.y * pointsPerPixel },
      { scale: (photo.width * pointsPerPixel) / LAID_OUT_WIDTH },
    ],
  };
  const dimOutside = `0 0 0 ${Math.ceil(Math.max(room.width, room.height))}px ${palette.scrim}`;

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
      <View
        accessible
        role="img"
        aria-label="Your photo. Drag to move it and pinch to zoom."
        style={styles.stage}
      >
        <View style={[styles.photo, placement]}>
          <Image source={photo.uri} accessibilityLabel="" style={styles.stage} />
        </View>
        <View
          style={[
            styles.frame,
            { left, top, width: frame.width, height: frame.height, boxShadow: dimOutside },
          ]}
        >
          <View style={[styles.thirds, styles.columns]} />
          <View style={[styles.thirds, styles.rows]} />
        </View>
      </View>
    </GestureDetector>
  );
}

/** The photo under a fixed frame, in whatever room the screen has left. */
export function CropArea(props: CropProps) {
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const room = { width: width - 2 * MARGIN, height: height - 2 * MARGIN };
  return (
    <GestureHandlerRootView style={styles.area} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {room.width > 0 && room.height > 0 && <Stage {...props} room={room} />}
    </GestureHandlerRootView>
  );
}

const styles = themedStyles(() => ({
  area: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.card },
  stage: { flex: 1 },
  photo: { position: 'absolute', width: LAID_OUT_WIDTH, transformOrigin: 'top left', pointerEvents: 'none' },
  frame: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: palette.text,
    borderRadius: radius.field,
    pointerEvents: 'none',
  },
  thirds: { position: 'absolute', borderColor: palette.text, opacity: 0.3 },
  columns: { top: 0, bottom: 0, left: '33.3%', right: '33.3%', borderLeftWidth: 1, borderRightWidth: 1 },
  rows: { left: 0, right: 0, top: '33.3%', bottom: '33.3%', borderTopWidth: 1, borderBottomWidth: 1 },
}));
