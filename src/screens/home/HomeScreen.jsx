import { useState } from 'react';
import { Chips, Screen } from '../../components/common';
import useCan from '../../hooks/useCan';
import useSession from '../../hooks/useSession';
import useZoneNote from '../../hooks/useZoneNote';
import ActivityList from './ActivityList';
import TaskList from './TaskList';
import TodayList from './TodayList';
import useHome from './useHome';

export default function HomeScreen({ navigation }) {
  const { practice } = useSession();
  const canHoldVideo = useCan('holdVideo');
  const zoneNote = useZoneNote();
  const home = useHome();
  const [view, setView] = useState('today');

  const openTasks = home.data?.openTasks;
  const views = [
    { value: 'today', label: 'Today' },
    { value: 'tasks', label: openTasks ? `To Do · ${openTasks}` : 'To Do' },
    { value: 'activity', label: 'Activity' },
  ];

  return (
    <Screen
      title="Home"
      subtitle={zoneNote ?? practice.name}
      scroll={false}
      secondAction={
        canHoldVideo && {
          icon: 'video-outline',
          label: 'Video visits',
          onPress: () => navigation.navigate('VideoRooms'),
        }
      }
      action={{
        icon: 'receipt-text-outline',
        label: 'Invoices',
        onPress: () => navigation.navigate('Invoices'),
      }}
      toolbar={
        <Chips
          bleed
          role="tab"
          label="Home views"
          options={views}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'today' && <TodayList home={home} />}
      {view === 'tasks' && <TaskList />}
      {view === 'activity' && <ActivityList />}
    </Screen>
  );
}
