import { Chip, Row, Text } from '@rackmates/mobile/src/components/ui';
import { capitalise } from '@rackmates/mobile/src/format/words';
import { feedback } from '../../app/standIns/notedFeedback';
import { PERMISSIONS, switches, type Switches } from '../../app/switches';
import { PanelSection } from '../PanelSection';
import { useDevState } from '../useDevState';

function SwitchChips({ names }: { names: readonly (keyof Switches)[] }) {
  const on = useDevState(switches);
  return (
    <Row wrap style={{ columnGap: 4 }}>
      {names.map((name) => (
        <Chip
          key={name}
          label={capitalise(name)}
          selected={on[name]}
          onPress={() => switches.change({ [name]: !on[name] })}
        />
      ))}
    </Row>
  );
}

export function PhoneSection() {
  const { haptic, sharedText } = useDevState(feedback);
  return (
    <PanelSection
      title="Phone"
      hint="Lit means working, or allowed. Switch one off to see how the app copes."
    >
      <SwitchChips names={['network', 'socket', 'storage', 'awake', ...PERMISSIONS]} />
      <Text variant="secondary" color="muted">
        Last haptic: {haptic ?? 'none'}
        {sharedText !== null && `\nLast shared: ${sharedText}`}
      </Text>
    </PanelSection>
  );
}
