import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { gradients, type Tone } from '../../theme';

export function Gradient({ tone, ...rest }: ViewProps & { tone: Tone }) {
  return (
    <LinearGradient colors={gradients[tone]} start={{ x: 0.2, y: 0 }} end={{ x: 0.8, y: 1 }} {...rest} />
  );
}
