import { Button, Column, Row } from '../../../components/ui';
import type { PhotoSource } from '../../../services/photos/photos';

interface PhotoSourcesProps {
  hasCamera: boolean;
  onChoose: (source: PhotoSource) => unknown;
}

export function PhotoSources({ hasCamera, onChoose }: PhotoSourcesProps) {
  const library = {
    icon: 'images',
    label: 'Choose from library',
    onPress: () => onChoose('library'),
  } as const;
  if (!hasCamera) return <Button {...library} />;
  return (
    <Row gap="sm">
      <Column grow>
        <Button {...library} look="secondary" title="Library" />
      </Column>
      <Column grow>
        <Button icon="camera" label="Camera" onPress={() => onChoose('camera')} />
      </Column>
    </Row>
  );
}
