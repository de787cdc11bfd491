import { widestCrop, zoomCrop } from '@rackmates/core/posts/crop';
import { Column, IconButton, Row, Segments } from '../../../components/ui';
import type { CropProps } from './CropArea';
import { nearestShape, SHAPES } from './shapes';

const ZOOM_STEP = 1.25;

/** The frame's shape, and zoom for a lifter with only one hand free. */
export function CropTools({ selfie, onChange }: CropProps) {
  const zoom = (factor: number) => onChange(({ photo, crop }) => zoomCrop(photo, crop, factor));
  function reshape(name: string) {
    const shape = SHAPES.find((option) => option.name === name);
    if (shape) onChange(({ photo }) => widestCrop(photo, shape.aspect));
  }
  return (
    <Row gap="xs">
      <IconButton label="Zoom out" icon="remove" onPress={() => zoom(1 / ZOOM_STEP)} />
      <Column grow>
        <Segments
          label="Shape"
          options={SHAPES.map(({ name }) => ({ value: name, label: name }))}
          value={nearestShape(selfie.crop).name}
          onChange={reshape}
        />
      </Column>
      <IconButton label="Zoom in" icon="add" onPress={() => zoom(ZOOM_STEP)} />
    </Row>
  );
}
