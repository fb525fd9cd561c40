import { newTask } from '@chicory/domain/schemas/tasks';
import { v4 as uuid } from 'uuid';
import {
  Card,
  DateField,
  FormScreen,
  TextField,
  toast,
} from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import useToday from '../../hooks/useToday';
import { useAddTaskMutation } from '../../store/tasksApi';
import TaskLinkFields from './TaskLinkFields';

export default function TaskFormScreen({ navigation }) {
  const [addTask] = useAddTaskMutation();
  const today = useToday();
  const form = useAppForm({
    schema: newTask,
    defaultValues: {
      id: uuid(),
      title: '',
      dueAt: today,
      linkType: null,
      linkId: null,
    },
    async onSubmit(task) {
      await addTask(task).unwrap();
      toast.success('Task added');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="New task" form={form} submitLabel="Save task">
      <Card>
        <TextField name="title" label="Task" />
        <DateField name="dueAt" label="Due date" />
        <TaskLinkFields form={form} />
      </Card>
    </FormScreen>
  );
}
