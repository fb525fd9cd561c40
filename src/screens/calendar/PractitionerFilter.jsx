import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, OptionSheet, useLargeText } from '../../components/common';
import memberOption from '../../utils/memberOption';
import firstNameOf from './firstNameOf';

const EVERYONE = { value: null, label: 'Everyone' };

export default function PractitionerFilter({
  memberId = null,
  practitioners,
  fitsEveryone,
  choose,
}) {
  const [isOpen, setOpen] = useState(false);
  const isLargeText = useLargeText();
  if (practitioners.length < 2) {
    return null;
  }
  const people = practitioners.map(memberOption);
  const options = fitsEveryone ? [EVERYONE, ...people] : people;
  const { label } = options.find(({ value }) => value === memberId);

  return (
    <>
      <Chip
        icon="filter-variant"
        label={isLargeText ? undefined : firstNameOf(label)}
        aria-label={`Practitioner, ${label}`}
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      <OptionSheet
        visible={isOpen}
        title="Practitioner"
        options={options}
        value={memberId}
        onPick={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '34%' },
});
