import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Notice,
  QueryView,
  Screen,
  Section,
  SettingsRow,
} from '../../../components/common';
import usePracticeTime from '../../../hooks/usePracticeTime';
import { useGetOpenWorkQuery } from '../../../store/teamApi';
import useChangeMember from './useChangeMember';
import useMemberQuery from './useMemberQuery';

function OpenItems({ title, icon, items: { total, first }, advice, onOpen }) {
  const time = usePracticeTime();
  if (total === 0) {
    return <Notice tone="green" message={`No ${title.toLowerCase()}.`} />;
  }
  return (
    <Section title={`${title} (${total})`} footnote={advice}>
      {first.map(({ id, clientName, at }) => (
        <SettingsRow
          key={id}
          icon={icon}
          label={clientName}
          hint={time.format(at, 'ddd, MMM D · HH:mm')}
          onPress={() => onOpen(id)}
        />
      ))}
      {total > first.length && (
        <SettingsRow
          icon="dots-horizontal"
          tone="grey"
          label={`${total - first.length} more`}
        />
      )}
    </Section>
  );
}

function DeactivateButton({ member }) {
  const navigation = useNavigation();
  const { change } = useChangeMember(member);

  async function deactivate() {
    const { ok } = await change(
      { active: false },
      { confirm: 'Deactivate this member', success: 'Member deactivated' },
    );
    if (ok) {
      navigation.goBack();
    }
  }

  return (
    <Button
      variant="danger"
      label="Deactivate now"
      needsNetwork
      onPress={deactivate}
    />
  );
}

export default function DeactivateMemberScreen({ route, navigation }) {
  const { memberId } = route.params;
  const { data: member } = useMemberQuery(memberId);
  const openWork = useGetOpenWorkQuery(memberId);

  return (
    <Screen
      title="Deactivate"
      subtitle={member?.name}
      footer={member && openWork.data && <DeactivateButton member={member} />}
    >
      <QueryView query={openWork}>
        {({ visits, unsignedNotes }) => (
          <>
            <Notice
              tone="amber"
              title="They lose access at once"
              message="Nothing is cancelled or deleted, and they can be reactivated later."
            />
            <OpenItems
              title="Unsigned notes"
              icon="file-document-edit-outline"
              items={unsignedNotes}
              advice="Only its author can sign a note, so ask them to finish these first."
              onOpen={noteId => navigation.navigate('Note', { noteId })}
            />
            <OpenItems
              title="Future visits"
              icon="calendar-blank-outline"
              items={visits}
              advice="These stay booked. Open one to move it to a colleague or cancel it."
              onOpen={appointmentId =>
                navigation.navigate('Appointment', { appointmentId })
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
