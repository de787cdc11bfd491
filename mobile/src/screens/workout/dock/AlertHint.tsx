import { memo, useEffect, useState } from 'react';
import { Button, IconButton, Row, Text } from '../../../components/ui';
import { usePreferences } from '../../../hooks/data/account';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../store/hooks';
import { selectRest } from '../../../store/live/selectors';
import { space, themedStyles } from '../../../theme';
import { CELL_TEXT_SCALE } from '../editor/columns';
import { useAlertNeed, type AlertNeed } from './useAlertNeed';

/** Closed for good on this phone. The exercise's rest sheet still shows it. */
function useDismissal(kind: AlertNeed['kind']) {
  const { keyValue } = useServices();
  const key = `rest-alert-hint/${kind}`;
  const [isDismissed, setIsDismissed] = useState(true);
  useEffect(() => {
    keyValue.getItem(key).then(
      (mark) => setIsDismissed(mark !== null),
      () => setIsDismissed(false),
    );
  }, [keyValue, key]);
  function dismiss() {
    setIsDismissed(true);
    keyValue.setItem(key, 'dismissed').catch(() => undefined);
  }
  return [isDismissed, dismiss] as const;
}

function Hint({ kind, message, action }: AlertNeed) {
  const [isDismissed, dismiss] = useDismissal(kind);
  const isResting = useAppSelector((state) => selectRest(state) !== null);
  function act() {
    // Android does not tell us how that setting stands, so leading there once is all that we can do.
    if (kind === 'exact') dismiss();
    return action.onPress();
  }
  if (isDismissed || !isResting) return null;
  return (
    <Row role="status" style={styles.hint}>
      <Text variant="secondary" color="soft" grow maxFontSizeMultiplier={CELL_TEXT_SCALE}>
        {message}
      </Text>
      <Button small look="link" label={action.label} style={styles.action} onPress={act} />
      <IconButton label="Dismiss hint" icon="close" color="muted" ground="clear" onPress={dismiss} />
    </Row>
  );
}

/** Comes with the first rest, above the bar, so that it neither blocks a tap nor moves a key. */
export const AlertHint = memo(function AlertHint() {
  const need = useAlertNeed();
  return usePreferences().notifyRest && need && <Hint key={need.kind} {...need} />;
});

const styles = themedStyles(() => ({
  hint: { marginTop: -space.xs, paddingLeft: space.xs, paddingBottom: space.xs },
  action: { paddingHorizontal: space.sm },
}));
