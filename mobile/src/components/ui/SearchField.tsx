import { space, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export function SearchField(props: InputProps & { value: string; onChangeText: (text: string) => void }) {
  const { label, value, onChangeText } = props;
  return (
    <Input
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={80}
      leading={<Icon name="search" size={18} color="muted" />}
      trailing={
        value !== '' && (
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="muted"
            ground="clear"
            style={styles.clear}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = themedStyles(() => ({
  clear: { marginRight: -space.md },
}));
