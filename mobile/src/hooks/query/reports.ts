import type { NewReport } from '@rackmates/core/moderation/contract';
import { useMutation } from '@tanstack/react-query';
import { sendReport } from '../../api/reports';
import { useFailureToast } from '../crew/useFailureToast';
import { useApi } from '../useApi';
import { usePostCache } from './posts';

export function useSendReport() {
  const api = useApi();
  const posts = usePostCache();
  return useMutation({
    mutationFn: (report: NewReport) => sendReport(api, report),
    onSuccess(_, { kind, targetId }) {
      if (kind === 'post') posts.drop(targetId);
      void posts.refresh();
    },
    onError: useFailureToast(),
  });
}
