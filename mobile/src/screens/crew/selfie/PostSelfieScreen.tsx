import { zodResolver } from '@hookform/resolvers/zod';
import { postRoutes } from '@rackmates/core/posts/contract';
import { MAX_CAPTION } from '@rackmates/core/posts/limits';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Column,
  FormField,
  Header,
  IconButton,
  Notice,
  Screen,
  useToast,
} from '../../../components/ui';
import { useQueuedPosts } from '../../../hooks/data/queue';
import { useIsOffline } from '../../../hooks/data/sync';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/screenTable';
import { useAppDispatch } from '../../../store/hooks';
import { discardItem, queuePost } from '../../../store/queue/thunks';
import { column, space, themedStyles } from '../../../theme';
import { CropArea } from './CropArea';
import { CropTools } from './CropTools';
import { NoPhotoYet } from './NoPhotoYet';
import { PhotoSources } from './PhotoSources';
import { useSelfiePhoto } from './useSelfiePhoto';

const NOT_KEPT = 'Couldn’t save that photo. Free some space on your phone, or choose another.';

export function PostSelfieScreen({ route }: ScreenProps<'PostSelfie'>) {
  const { workoutId, replaces } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { photos, newId, now } = useServices();
  const { selfie, hasCamera, problem, choose, changeCrop } = useSelfiePhoto();
  const refused = useQueuedPosts().find(({ id }) => id === replaces);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(postRoutes.create.body.pick({ caption: true })),
    defaultValues: { caption: refused?.caption ?? '' },
  });
  const typed = useWatch({ control, name: 'caption' });
  const markSaved = useLeaveGuard(selfie !== null || formState.isDirty);
  const fault = problem ?? formState.errors.root?.message;

  const post = handleSubmit(async ({ caption }) => {
    if (!selfie) return;
    const { photo, crop } = selfie;
    const id = newId();
    try {
      await photos.keep(id, photo, crop);
    } catch {
      return setError('root', { message: NOT_KEPT });
    }
    dispatch(queuePost({ id, workoutId, caption, aspect: crop.width / crop.height, createdAt: now() }));
    if (refused) dispatch(discardItem(refused.id));
    toast({
      message: isOffline ? 'Your selfie will post when you’re back online' : 'Your selfie is on its way',
    });
    markSaved();
    navigation.goBack();
  });

  const actions = selfie && (
    <>
      {hasCamera && (
        <IconButton label="Take another photo" icon="camera-outline" onPress={() => choose('camera')} />
      )}
      <IconButton label="Choose from library" icon="images-outline" onPress={() => choose('library')} />
    </>
  );

  return (
    <Screen
      hasFields
      header={<Header title="Post selfie" wayOut="close" actions={actions} />}
      footer={
        selfie ? (
          <Button label="Post" busy={formState.isSubmitting} onPress={post} />
        ) : (
          <PhotoSources hasCamera={hasCamera} onChoose={choose} />
        )
      }
    >
      <Column grow gap="md" style={styles.page}>
        {fault && <Notice kind="error" message={fault} />}
        {selfie ? (
          <>
            <CropArea selfie={selfie} onChange={changeCrop} />
            <CropTools selfie={selfie} onChange={changeCrop} />
          </>
        ) : (
          <NoPhotoYet hasCamera={hasCamera} />
        )}
        <FormField
          control={control}
          name="caption"
          label="Caption"
          placeholder="How did it go?"
          hint={`Only your friends will see this · ${typed.length}/${MAX_CAPTION}`}
          maxLength={MAX_CAPTION}
          enterKeyHint="done"
        />
      </Column>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  // With the keyboard up on a small phone, the photo gives way and the caption stays.
  page: { ...column, justifyContent: 'flex-end', overflow: 'hidden', paddingHorizontal: space.lg },
}));
