import { Text, type TextProps } from 'react-native-svg';
import { font, palette } from '../../theme';

export function AxisLabel(props: TextProps) {
  return <Text fontFamily={font.regular} fontSize={12} fill={palette.muted} {...props} />;
}

const HALF_A_LETTER = 3.6;

/** A label centred under a point, and nudged inwards where the chart's edge would cut it. */
export function FootLabel({ text, x, y, width }: { text: string; x: number; y: number; width: number }) {
  const reach = text.length * HALF_A_LETTER;
  return (
    <AxisLabel x={Math.min(width - reach, Math.max(reach, x))} y={y} textAnchor="middle">
      {text}
    </AxisLabel>
  );
}
