import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import { Button, Column, Row } from '../../components/ui';
import { themedStyles } from '../../theme';
import { useRivalryActions } from './useRivalryActions';

interface InvitationButtonsProps {
  rivalry: Rivalry;
  onAmber?: boolean;
  onDeclined?: () => void;
}

export function InvitationButtons({ rivalry, onAmber, onDeclined }: InvitationButtonsProps) {
  const { join, decline, running } = useRivalryActions(rivalry);
  const title = rivalryTitle(rivalry);
  return (
    <Row gap="sm">
      <Column grow>
        <Button
          small={onAmber}
          look="secondary"
          title="Decline"
          label={`Decline ${title}`}
          busy={running === 'leave'}
          style={onAmber && styles.shaded}
          onPress={async () => (await decline()) && onDeclined?.()}
        />
      </Column>
      <Column grow>
        <Button
          small={onAmber}
          look={onAmber ? 'light' : 'primary'}
          icon="flame"
          title="Join"
          label={`Join ${title}`}
          busy={running === 'join'}
          onPress={join}
        />
      </Column>
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  shaded: { backgroundColor: palette.shade },
}));
