import { useState } from 'react';
import { OptionSheet, SettingsRow } from '../../components/common';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';

export default function SwitchPracticeRow() {
  const { session } = useServices();
  const { memberships, practice: current } = useSession();
  const [isChoosing, setIsChoosing] = useState(false);

  if (memberships.length < 2) {
    return null;
  }

  return (
    <>
      <SettingsRow
        icon="swap-horizontal"
        label="Switch practice"
        hint={current.name}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title="Switch practice"
        options={memberships.map(({ practice }) => ({
          value: practice.id,
          label: practice.name,
        }))}
        value={current.id}
        onPick={session.choosePractice}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
