import { answerLines } from '@chicory/domain/intakeAnswers';
import { Column, InsetPanel, Text } from '../../components/common';
import { colors } from '../../theme';

export default function IntakeAnswer({ question, answer }) {
  const lines = answerLines(answer);

  return (
    <Column gap="sm">
      <Text variant="label">{question}</Text>
      <InsetPanel>
        {lines.length > 0 ? (
          <Text>{lines.join('\n')}</Text>
        ) : (
          <Text color={colors.muted}>No answer</Text>
        )}
      </InsetPanel>
    </Column>
  );
}
