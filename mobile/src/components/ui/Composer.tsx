import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Column, Row } from './Stack';

interface ComposerProps {
  label: string;
  value: string;
  maxLength: number;
  error?: string;
  onChangeText: (text: string) => void;
  onSend: (text: string) => unknown;
}

/** A line of chat or a comment, with its Send button. Goes in a `Screen`'s footer. */
export function Composer({ error, onSend, ...input }: ComposerProps) {
  const text = input.value.trim();
  const send = () => text !== '' && onSend(text);
  return (
    <Column gap="xs">
      <FieldError message={error} />
      <Row gap="sm">
        <Column grow>
          <Input
            round
            placeholder={input.label}
            enterKeyHint="send"
            blurOnSubmit={false}
            onSubmitEditing={send}
            {...input}
          />
        </Column>
        <IconButton label="Send" icon="arrow-up" ground="action" disabled={text === ''} onPress={send} />
      </Row>
    </Column>
  );
}
