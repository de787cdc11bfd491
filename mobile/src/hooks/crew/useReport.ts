import type { NewReport } from '@rackmates/core/moderation/contract';
import { REPORT_REASONS, type ReportReason } from '@rackmates/core/moderation/report';
import type { Lifter } from '@rackmates/core/users/contract';
import { useMenu, useToast } from '../../components/ui';
import { useSendReport } from '../query/reports';

const REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Bullying or hate',
  sexual: 'Nudity or sexual content',
  violence: 'Violence or self-harm',
  spam: 'Spam or a scam',
  impersonation: 'Pretending to be someone',
  other: 'Something else',
};

/** Asks for a reason, then reports. `onReported` runs once the server has the report. */
export function useReport() {
  const showMenu = useMenu();
  const toast = useToast();
  const { mutateAsync } = useSendReport();
  return (
    target: Omit<NewReport, 'reason'>,
    author: Pick<Lifter, 'displayName'>,
    onReported?: () => unknown,
  ) => {
    const thank = () => {
      toast({ message: 'Reported. Thanks for telling us.' });
      onReported?.();
    };
    showMenu({
      title: 'What’s wrong?',
      subtitle: `${author.displayName} won’t know who reported it.`,
      items: REPORT_REASONS.map((reason) => ({
        label: REASON_LABELS[reason],
        // A failure has already been shown by then.
        onPress: () => mutateAsync({ ...target, reason }).then(thank, () => undefined),
      })),
    });
  };
}
