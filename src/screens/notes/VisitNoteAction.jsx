import { useNavigation } from '@react-navigation/native';
import { Button, Column, Text } from '../../components/common';
import useCan from '../../hooks/useCan';
import useIsOnHome from '../../hooks/useIsOnHome';
import { useListNotesInfiniteQuery } from '../../store/notesApi';
import itemsOf from '../../utils/itemsOf';
import { useVisitDraftId } from './useDrafts';

function nextStep({ id, clientId }, draftId, signedId) {
  if (draftId) {
    return { label: 'Continue note', params: { noteId: draftId } };
  }
  if (signedId) {
    return { label: 'View note', params: { noteId: signedId } };
  }
  return { label: 'Write note', params: { clientId, appointmentId: id } };
}

export default function VisitNoteAction({ appointment, variant }) {
  const navigation = useNavigation();
  const charts = useCan('chart');
  const draftId = useVisitDraftId(appointment.id);
  const isOnHome = useIsOnHome();
  const { data, isError } = useListNotesInfiniteQuery(
    { appointmentId: appointment.id },
    { skip: !charts || isOnHome },
  );

  if (!charts) {
    return null;
  }
  const signed = itemsOf(data).find(note => note.status === 'signed');
  const { label, params } = nextStep(appointment, draftId, signed?.id);
  const mayBeSigned =
    isError && !data && !draftId && appointment.status === 'completed';
  return (
    <Column gap="xs">
      {mayBeSigned && (
        <Text variant="supporting" center>
          It may have a signed note, which needs a connection to show.
        </Text>
      )}
      <Button
        label={label}
        icon="file-document-edit-outline"
        variant={variant}
        onPress={() => navigation.navigate('Note', params)}
      />
    </Column>
  );
}
