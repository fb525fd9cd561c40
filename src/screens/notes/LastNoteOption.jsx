import { Section, SettingsRow } from '../../components/common';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import {
  useLazyGetNoteQuery,
  useListNotesInfiniteQuery,
} from '../../store/notesApi';
import itemsOf from '../../utils/itemsOf';
import useDayOfNote from './useDayOfNote';

export default function LastNoteOption({ clientId, onPick }) {
  const dayOf = useDayOfNote();
  const online = useOnline();
  const { data } = useListNotesInfiniteQuery({ clientId });
  const last = itemsOf(data).find(note => note.status === 'signed');
  const [getNote] = useLazyGetNoteQuery();
  const [copy, busy] = useAction(async () =>
    onPick(await getNote(last.id).unwrap()),
  );

  if (!last) {
    return null;
  }
  return (
    <Section footnote="Its text is copied into a new draft, for you to update.">
      <SettingsRow
        icon="content-copy"
        label="Start from the last note"
        hint={`${last.templateName} · ${dayOf(last)}`}
        disabled={busy || !online}
        onPress={copy}
      />
    </Section>
  );
}
