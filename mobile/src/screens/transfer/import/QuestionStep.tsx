import type { Answers, Question } from '@rackmates/core/import/read/readExport';
import { useState, type ReactNode } from 'react';
import { CheckDisc } from '../../../components/exercises/CheckDisc';
import { Button, Card, Column, Header, Row, Screen, Scroll, Tap, Text } from '../../../components/ui';
import { useUnit } from '../../../hooks/data/account';
import { themedStyles } from '../../../theme';
import { wordQuestion, type Reading } from './questionWords';

function ReadingCard({
  reading,
  checked,
  onPress,
}: {
  reading: Reading;
  checked: boolean;
  onPress: () => void;
}) {
  const { title, lines } = reading;
  return (
    <Tap role="radio" aria-checked={checked} label={[title, ...lines.flat()].join(', ')} onPress={onPress}>
      <Card gap="sm" style={[styles.card, checked && styles.checked]}>
        <Row gap="md">
          <Text variant="heading" grow>
            {title}
          </Text>
          <CheckDisc checked={checked} />
        </Row>
        {lines.map(([what, figure]) => (
          <Row key={what} gap="md">
            <Text variant="secondary" color="soft" numberOfLines={1} grow>
              {what}
            </Text>
            <Text variant="label" tabular>
              {figure}
            </Text>
          </Row>
        ))}
      </Card>
    </Tap>
  );
}

interface QuestionStepProps {
  question: Question;
  answers: Answers;
  progress: ReactNode;
  onAnswer: (answers: Answers) => unknown;
}

export function QuestionStep({ question, answers, progress, onAnswer }: QuestionStepProps) {
  const { title, message, readings } = wordQuestion(question, answers, useUnit());
  const [chosen, setChosen] = useState<Reading | null>(null);
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        progress ?? (
          <Button label="Continue" disabled={!chosen} onPress={() => chosen && onAnswer(chosen.answers)} />
        )
      }
    >
      <Scroll>
        <Text color="muted">{message}</Text>
        <Column role="radiogroup" aria-label={title} gap="md">
          {readings.map((reading) => (
            <ReadingCard
              key={reading.title}
              reading={reading}
              checked={reading.title === chosen?.title}
              onPress={() => setChosen(reading)}
            />
          ))}
        </Column>
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles((palette) => ({
  card: { borderWidth: 2, borderColor: palette.card },
  checked: { borderColor: palette.actionBright, backgroundColor: palette.actionTint },
}));
