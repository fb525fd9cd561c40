import TaskFormScreen from './TaskFormScreen';

export default { TaskForm: TaskFormScreen };
