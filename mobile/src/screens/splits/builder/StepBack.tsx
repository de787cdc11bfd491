import { useIsFocused } from '@react-navigation/native';
import { Button, Column } from '../../../components/ui';
import { useBackButton } from '../../../hooks/useBackButton';

interface StepBackProps {
  onBack: () => void;
}

function HardwareBack({ onBack }: StepBackProps) {
  useBackButton(onBack);
  return null;
}

/** Android's back button does the same, except while the exercise picker covers the builder. */
export function StepBack({ onBack }: StepBackProps) {
  const isFocused = useIsFocused();
  return (
    <Column grow>
      {isFocused && <HardwareBack onBack={onBack} />}
      <Button look="secondary" label="Back" onPress={onBack} />
    </Column>
  );
}
