import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  Chips,
  EmptyState,
  List,
  Notice,
  Row,
} from '../../components/common';
import {
  useListTasksInfiniteQuery,
  useSetTaskDoneMutation,
} from '../../store/tasksApi';
import TaskCard from './TaskCard';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
];

const EMPTY = {
  open: { title: 'All caught up', message: 'Nothing is waiting on you.' },
  done: {
    title: 'Nothing done yet',
    message: 'Tasks you finish are kept here.',
  },
};

export default function TaskList() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState('open');
  const [justFinished, setJustFinished] = useState(null);
  const tasks = useListTasksInfiniteQuery(
    filter === 'done' ? { done: true } : {},
  );
  const [setTaskDone] = useSetTaskDoneMutation();

  async function setDone({ id, version }, done) {
    const task = await setTaskDone({ id, version, done }).unwrap();
    setJustFinished(done ? task : null);
  }

  const addTask = () => navigation.navigate('TaskForm');

  return (
    <List
      query={{ ...tasks, data: tasks.currentData }}
      renderItem={({ item }) => (
        <TaskCard task={item} onChange={done => setDone(item, done)} />
      )}
      header={
        <>
          <Row spread wrap>
            <Chips
              wrap
              label="Tasks shown"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
            <Button
              variant="quiet"
              icon="plus"
              label="Add task"
              needsNetwork
              onPress={addTask}
            />
          </Row>
          {justFinished && (
            <Notice
              tone="green"
              icon="check-circle-outline"
              message={`Done: ${justFinished.title}`}
              action={{
                label: 'Undo',
                needsNetwork: true,
                onPress: () => setDone(justFinished, false),
              }}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          compact
          icon="checkbox-marked-circle-outline"
          action={{
            label: 'Add a task',
            icon: 'plus',
            needsNetwork: true,
            onPress: addTask,
          }}
          {...EMPTY[filter]}
        />
      }
    />
  );
}
