import { Button, Column, ScreenBackHandler } from '../../../components/ui';

export function StepBack({ onBack }: { onBack: () => void }) {
  return (
    <Column grow>
      <ScreenBackHandler onBack={onBack} />
      <Button look="secondary" label="Back" onPress={onBack} />
    </Column>
  );
}
