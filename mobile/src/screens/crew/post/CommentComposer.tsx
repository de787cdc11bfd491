import { zodResolver } from '@hookform/resolvers/zod';
import { postRoutes } from '@rackmates/core/posts/contract';
import { MAX_COMMENT } from '@rackmates/core/posts/limits';
import { useController, useForm } from 'react-hook-form';
import { reasonFor } from '../../../api/ApiError';
import { Composer } from '../../../components/ui';
import { useAddComment } from '../../../hooks/query/posts';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../hooks/useServices';

export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const { newId } = useServices();
  const sending = useAddComment(postId);
  const form = useForm({
    resolver: zodResolver(postRoutes.comment.body.pick({ body: true })),
    defaultValues: { body: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  useLeaveGuard(field.value.trim() !== '');

  const send = form.handleSubmit(async ({ body }) => {
    // A second try keeps its id, so a comment whose reply was lost is not posted twice.
    const id = sending.isError && sending.variables.body === body ? sending.variables.id : newId();
    const giveBack = () => form.setValue('body', `${body} ${form.getValues('body')}`.trim());
    form.reset();
    await sending.mutateAsync({ id, body }).then(onSent, giveBack);
  });

  return (
    <Composer
      label="Add a comment"
      value={field.value}
      maxLength={MAX_COMMENT}
      error={fieldState.error?.message ?? (sending.isError ? reasonFor(sending.error) : undefined)}
      onChangeText={field.onChange}
      onSend={() => send()}
    />
  );
}
