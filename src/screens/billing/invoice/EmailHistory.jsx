import { Pill, Section, SettingsRow } from '../../../components/common';
import useMomentOf from '../../../hooks/useMomentOf';
import emailWording from './emailWording';

const STATES = {
  queued: { label: 'Sending', tone: 'amber' },
  sent: { label: 'Emailed', tone: 'green' },
  failed: { label: 'Failed', tone: 'red' },
  withdrawn: { label: 'Not needed', tone: 'grey' },
};

export default function EmailHistory({ emails }) {
  const momentOf = useMomentOf();

  if (emails.length === 0) {
    return null;
  }
  return (
    <Section title="Emails">
      {emails.map(({ id, kind, state, queuedAt }) => (
        <SettingsRow
          key={id}
          label={emailWording[kind].name}
          hint={momentOf(queuedAt)}
          right={<Pill {...STATES[state]} />}
        />
      ))}
    </Section>
  );
}
