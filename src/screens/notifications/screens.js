import NotificationSettingsScreen from './NotificationSettingsScreen';

export default { NotificationSettings: NotificationSettingsScreen };
