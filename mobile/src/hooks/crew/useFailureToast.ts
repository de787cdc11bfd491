import { reasonFor } from '../../api/ApiError';
import { useToast } from '../../components/ui';

export function useFailureToast(): (error: Error) => void {
  const toast = useToast();
  return (error) => toast({ kind: 'error', message: reasonFor(error) });
}
