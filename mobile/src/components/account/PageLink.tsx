import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { themedStyles } from '../../theme';
import { Text } from '../ui';

/** A link, inside a sentence, to one of the server's own pages. */
export function PageLink({ path, title }: { path: `/${string}`; title: string }) {
  const { apiUrl } = useServices();
  return (
    <Text
      role="link"
      variant="secondary"
      color="soft"
      style={styles.link}
      onPress={() => void Linking.openURL(apiUrl + path)}
    >
      {title}
    </Text>
  );
}

const styles = themedStyles(() => ({
  link: { textDecorationLine: 'underline' },
}));
