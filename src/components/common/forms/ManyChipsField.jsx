import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import Chip from '../Chip';
import FieldFrame from './FieldFrame';
import useField from './useField';

/** Holds an array: the values of the chips that are on. */
export default function ManyChipsField({ name, options, ...frame }) {
  const { value: chosen, error, onChange } = useField(name);

  function toggle(value) {
    onChange(
      chosen.includes(value)
        ? chosen.filter(other => other !== value)
        : [...chosen, value],
    );
  }

  return (
    <FieldFrame error={error} {...frame}>
      <View style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
