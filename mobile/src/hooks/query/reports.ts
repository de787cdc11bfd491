import type { NewReport } from '@rackmates/core/moderation/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { sendReport } from '../../api/reports';
import { useFailureToast } from '../crew/useFailureToast';
import { useApi } from '../useApi';
import { usePostCache } from './posts';
import { refreshChats } from './rivalryChat';

export function useSendReport() {
  const api = useApi();
  const client = useQueryClient();
  const posts = usePostCache();
  return useMutation({
    mutationFn: (report: NewReport) => sendReport(api, report),
    onSuccess(_, { kind, targetId }) {
      if (kind === 'post') posts.drop(targetId);
      void posts.refresh();
      refreshChats(client);
    },
    onError: useFailureToast(),
  });
}
