import { View } from 'react-native';
import { space, themedStyles } from '../../../theme';
import { Icon } from '../Icon';
import { ListRow } from '../List';
import { OpenSheet } from './OpenSheet';
import type { Menu } from './overlayContext';

export function MenuSheet({ menu, onClose }: { menu: Menu; onClose: () => void }) {
  return (
    <OpenSheet title={menu.title} subtitle={menu.subtitle} onClose={onClose}>
      <View style={styles.items}>
        {menu.items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                title={item.label}
                subtitle={item.detail}
                icon={item.icon}
                color={item.destructive ? 'danger' : undefined}
                trailing={item.selected ? <Icon name="checkmark" color="link" /> : null}
                onPress={() => {
                  onClose();
                  return item.onPress();
                }}
              />
            ),
        )}
      </View>
    </OpenSheet>
  );
}

const styles = themedStyles(() => ({
  items: { marginHorizontal: -space.lg, marginVertical: -space.sm },
}));
