import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { palette, type ColorRole } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
});
