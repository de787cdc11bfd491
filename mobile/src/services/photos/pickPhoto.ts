import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoSource, PickedPhoto } from './photos';

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'], cameraType: CameraType.front });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const { uri, width, height, type } = asset;
  if (type !== 'image' || width < 1 || height < 1) throw new Error('The chosen file is not a photo');
  return { uri, width, height };
}
