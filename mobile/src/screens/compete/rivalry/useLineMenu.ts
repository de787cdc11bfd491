import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useMenu } from '../../../components/ui';
import { useBlock } from '../../../hooks/crew/useBlock';
import { useReport } from '../../../hooks/crew/useReport';
import { refreshChats } from '../../../hooks/query/rivalryChat';
import type { Line } from './chatLines';

/** What can be done about someone else's line. */
export function useLineMenu({ id, author }: Line): () => void {
  const navigation = useNavigation();
  const client = useQueryClient();
  const showMenu = useMenu();
  const report = useReport();
  const block = useBlock();
  return () =>
    showMenu({
      title: author.displayName,
      subtitle: `@${author.handle}`,
      items: [
        {
          label: 'View profile',
          icon: 'person-outline',
          onPress: () => navigation.navigate('Lifter', { userId: author.id }),
        },
        {
          label: 'Report message',
          icon: 'flag-outline',
          onPress: () => report({ kind: 'message', targetId: id }, author),
        },
        {
          label: 'Block',
          icon: 'ban-outline',
          destructive: true,
          onPress: async () => (await block(author)) && refreshChats(client),
        },
      ],
    });
}
