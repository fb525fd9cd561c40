import { useNavigation } from '@react-navigation/native';
import {
  Card,
  Column,
  EmptyState,
  Icon,
  IconTile,
  List,
  Row,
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
    <Card onPress={canOpen ? open : undefined}>
      <Row>
        <IconTile icon="clipboard-text-outline" />
        <Column gap="xs" grow>
          <Text variant="cardTitle">{form.title}</Text>
          <Row gap="sm" wrap>
            <Text variant="supporting">
              {time.format(form.submittedAt, 'MMM D, YYYY')}
            </Text>
            <ReviewPill form={form} />
          </Row>
        </Column>
        {canOpen && <Icon name="chevron-right" size={22} />}
      </Row>
    </Card>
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
