import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, OptionSheet } from '../../components/common';
import firstNameOf from './firstNameOf';

const EVERYONE = { value: null, label: 'Everyone' };

export default function PractitionerFilter({
  memberId = null,
  practitioners,
  fitsEveryone,
  choose,
}) {
  const [isOpen, setOpen] = useState(false);
  if (practitioners.length < 2) {
    return null;
  }
  const people = practitioners.map(({ id, name, title }) => ({
    value: id,
    label: name,
    hint: title,
  }));
  const options = fitsEveryone ? [EVERYONE, ...people] : people;
  const { label } = options.find(({ value }) => value === memberId);

  return (
    <>
      <Chip
        icon="filter-variant"
        label={firstNameOf(label)}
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
  chip: { flexShrink: 1 },
});
