export { column, radius, shadow, space, TOUCH_TARGET, type Space } from './metrics';
export {
  avatarColors,
  gradients,
  heatColors,
  palette,
  plateColors,
  tierColors,
  type ColorRole,
  type Tone,
} from './palette';
export { themedStyles } from './themedStyles';
export { font, typeScale, type TextVariant } from './typography';
