import { formatDate } from '@chicory/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Checkbox,
  Column,
  Icon,
  IconTile,
  Row,
  StatusPill,
  Text,
  Touchable,
} from '../../components/common';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import useToday from '../../hooks/useToday';
import routeToRecord from '../../navigation/routeToRecord';
import { space } from '../../theme';

const AUTOMATIC_ICONS = {
  appointment: 'draw-pen',
  note: 'draw-pen',
  intakeForm: 'clipboard-text-outline',
  invoice: 'receipt-text-outline',
  scribeJob: 'microphone-outline',
};

function TaskWords({ task }) {
  const today = useToday();
  const due = task.dueAt === today ? 'today' : formatDate(task.dueAt, 'MMM D');

  return (
    <Column gap="xs" grow>
      <Text variant="cardTitle">{task.title}</Text>
      {task.clientName && (
        <Text variant="supporting" numberOfLines={2}>
          {task.clientName}
        </Text>
      )}
      <Row gap="sm" wrap>
        <Text variant="supporting">Due {due}</Text>
        {!task.doneAt && task.dueAt < today && <StatusPill status="overdue" />}
      </Row>
    </Column>
  );
}

/** An automatic task has no box to tick: doing its work closes it. */
export default function TaskCard({ task, onChange }) {
  const navigation = useNavigation();
  const online = useOnline();
  const [change, busy] = useAction(onChange);

  return (
    <Card style={styles.card}>
      {task.auto ? (
        <IconTile
          icon={AUTOMATIC_ICONS[task.linkType]}
          tone={task.doneAt ? 'green' : 'blue'}
          style={styles.tile}
        />
      ) : (
        <Checkbox
          hideLabel
          label={task.title}
          checked={Boolean(task.doneAt)}
          disabled={!online || busy}
          onChange={change}
        />
      )}
      {task.linkType ? (
        <Touchable
          style={styles.words}
          onPress={() =>
            navigation.navigate(...routeToRecord(task.linkType, task.linkId))
          }
        >
          <TaskWords task={task} />
          <Icon name="chevron-right" size={22} />
        </Touchable>
      ) : (
        <View style={styles.words}>
          <TaskWords task={task} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  tile: { margin: space.xs },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
