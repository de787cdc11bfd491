import { View } from 'react-native';
import { Column, Row, Text } from '../../../components/ui';
import { radius, themedStyles } from '../../../theme';

export function StepTrail({ steps, current }: { steps: readonly string[]; current: string }) {
  const reached = steps.indexOf(current);
  return (
    <Row accessible role="img" aria-label={`Step ${reached + 1} of ${steps.length}: ${current}`} gap="sm">
      {steps.map((step, index) => (
        <Column key={step} grow gap="xs">
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Text variant="caption" color={index === reached ? 'text' : 'onPremium'} numberOfLines={1}>
            {index + 1}. {step}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  bar: { height: 5, borderRadius: radius.round, backgroundColor: palette.shade },
  reached: { backgroundColor: palette.text },
}));
