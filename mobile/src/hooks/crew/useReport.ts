import type { NewReport } from '@rackmates/core/moderation/contract';
import { REPORT_REASONS, type ReportReason } from '@rackmates/core/moderation/report';
import type { Lifter } from '@rackmates/core/users/contract';
import { useMenu, useToast, type MenuItem } from '../../components/ui';
import { useSendReport } from '../query/reports';

const REASONS: Record<ReportReason, Pick<MenuItem, 'label' | 'icon'>> = {
  harassment: { label: 'Bullying or hate', icon: 'sad-outline' },
  sexual: { label: 'Nudity or sexual content', icon: 'eye-off-outline' },
  violence: { label: 'Violence or self-harm', icon: 'warning-outline' },
  spam: { label: 'Spam or a scam', icon: 'megaphone-outline' },
  impersonation: { label: 'Pretending to be someone', icon: 'person-circle-outline' },
  other: { label: 'Something else', icon: 'flag-outline' },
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
        ...REASONS[reason],
        // A failure has already been shown by then.
        onPress: () => mutateAsync({ ...target, reason }).then(thank, () => undefined),
      })),
    });
  };
}
