import { useNavigation } from '@react-navigation/native';
import {
  Column,
  EmptyState,
  IconTile,
  List,
  Row,
  RowCard,
  Text,
} from '../../components/common';
import useCan from '../../hooks/useCan';
import usePracticeTime from '../../hooks/usePracticeTime';
import { useListIntakeFormsInfiniteQuery } from '../../store/intakeApi';
import ReviewPill from './ReviewPill';

function FormCard({ form }) {
  const navigation = useNavigation();
  const time = usePracticeTime();
  const canOpen = useCan('chart');
  const open = () => navigation.navigate('IntakeForm', { formId: form.id });

  return (
    <RowCard
      picture={<IconTile icon="clipboard-text-outline" />}
      onPress={canOpen ? open : undefined}
    >
      <Column gap="xs">
        <Text variant="cardTitle">{form.title}</Text>
        <Row gap="sm" wrap>
          <Text variant="supporting">
            {time.format(form.submittedAt, 'MMM D, YYYY')}
          </Text>
          <ReviewPill form={form} />
        </Row>
      </Column>
    </RowCard>
  );
}

export default function ClientFormsTab({ client, header }) {
  const navigation = useNavigation();
  const forms = useListIntakeFormsInfiniteQuery(client.id);

  return (
    <List
      query={forms}
      header={header}
      renderItem={({ item }) => <FormCard form={item} />}
      empty={
        <EmptyState
          compact
          icon="clipboard-text-outline"
          title="No forms yet"
          message="Forms filled in through the client app appear here."
          action={{
            label: 'Ask by message',
            needsNetwork: true,
            onPress: () =>
              navigation.navigate('Thread', { clientId: client.id }),
          }}
        />
      }
    />
  );
}
