import { Linking } from 'react-native';
import { Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { themedStyles } from '../../theme';

export function SmallPrint() {
  const { apiUrl } = useServices();
  const link = (title: string, path: string) => (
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
  return (
    <Text variant="secondary" color="muted" centered>
      Renews until you cancel in your store account.{'\n'}Logging stays free. {link('Terms', '/terms')} ·{' '}
      {link('Privacy', '/privacy')}
    </Text>
  );
}

const styles = themedStyles(() => ({
  link: { textDecorationLine: 'underline' },
}));
