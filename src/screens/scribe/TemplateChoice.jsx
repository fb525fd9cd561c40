import { Chips, Column, Notice, SectionLabel } from '../../components/common';
import { useGetNoteTemplatesQuery } from '../../store/notesApi';
import { useVisitDraftId } from '../notes/useDrafts';

/** With no choice made, the server drafts into the first template. */
export default function TemplateChoice({ appointmentId, value, onChange }) {
  const draftId = useVisitDraftId(appointmentId);
  const { data: templates = [] } = useGetNoteTemplatesQuery();

  if (draftId) {
    return (
      <Notice message="The draft goes into the note you have begun for this visit, below what you typed." />
    );
  }
  if (templates.length < 2) {
    return null;
  }
  return (
    <Column gap="xs">
      <SectionLabel>Note template</SectionLabel>
      <Chips
        wrap
        label="Note template"
        options={templates.map(({ id, name }) => ({ value: id, label: name }))}
        value={value ?? templates[0].id}
        onChange={onChange}
      />
    </Column>
  );
}
