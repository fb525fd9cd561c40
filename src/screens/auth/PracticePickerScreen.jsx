import {
  Button,
  Section,
  SettingsRow,
  WashCard,
} from '../../components/common';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';

export default function PracticePickerScreen() {
  const { session } = useServices();
  const { memberships } = useSession();

  return (
    <WashCard
      icon="office-building-outline"
      title="Choose a practice"
      message="You can switch later in Settings."
    >
      <Section>
        {memberships.map(({ practice }) => (
          <SettingsRow
            key={practice.id}
            icon="domain"
            label={practice.name}
            onPress={() => session.choosePractice(practice.id)}
          />
        ))}
      </Section>
      <Button
        label="Use another account"
        variant="quiet"
        onPress={() => session.signOut({ voluntary: false })}
      />
    </WashCard>
  );
}
