import { DetailRow, Section } from '../../components/common';

const SOURCES = {
  app: 'In Chicory',
  web: 'On the web',
  client: 'By the client, in their app',
};

export default function VisitDetails({ appointment }) {
  const { status, cancelReason, noteToClient, seriesId, source, changeSource } =
    appointment;
  return (
    <Section title="Details">
      {cancelReason && (
        <DetailRow
          icon="calendar-remove-outline"
          label="Reason for cancelling"
          value={cancelReason}
        />
      )}
      {noteToClient && (
        <DetailRow
          icon="note-text-outline"
          label="Note to client"
          value={noteToClient}
        />
      )}
      {seriesId && (
        <DetailRow icon="repeat" label="Repeats" value="One of a series" />
      )}
      <DetailRow
        icon="calendar-plus"
        label="How it was booked"
        value={SOURCES[source]}
      />
      {changeSource && (
        <DetailRow
          icon="history"
          label={`How it was ${status === 'cancelled' ? 'cancelled' : 'rescheduled'}`}
          value={SOURCES[changeSource]}
        />
      )}
    </Section>
  );
}
