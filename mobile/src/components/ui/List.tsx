import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type ColorRole } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface ListRowProps extends Pick<TapProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string;
  /** The accessible name, where the title alone is not enough. */
  label?: string;
  color?: ColorRole;
  icon?: IconName;
  leading?: ReactNode;
  /** The current setting, in muted text at the end. */
  value?: string;
  /** Replaces the chevron of a row that can be pressed. Such a row cannot hold another control. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  label,
  color,
  icon,
  leading,
  value,
  trailing,
  ...tap
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'muted'} />}
      {leading}
      <Column grow>
        <Text variant="strong" color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && <Text color="muted">{value}</Text>}
      {trailing === undefined && tap.onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!tap.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap label={label ?? title} accessibilityHint={value ?? subtitle} style={styles.row} {...tap}>
      {content}
    </Tap>
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Rows in one card, with a line between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = themedStyles((palette) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.line },
}));
