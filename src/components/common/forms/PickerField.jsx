import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { RevealContext } from '../ScrollingBody';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';
import useField from './useField';

/** A field that shows its value as `text` and opens something else to change it. */
export default function PickerField({
  name,
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  onClear,
  ...frame
}) {
  const { error, ref } = useField(name);
  const reveal = useContext(RevealContext);
  const canClear = Boolean(onClear && text);

  return (
    <FieldFrame
      // A form focuses its first mistake. With no caret to take, this comes into view.
      ref={view => ref(view && { focus: () => reveal?.(view) })}
      label={label}
      error={error}
      {...frame}
    >
      <FieldBox invalid={Boolean(error)}>
        <Touchable
          label={`${label}, ${text || placeholder}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.opener}
        >
          <Text variant="input" color={text ? colors.heading : colors.muted}>
            {text || placeholder}
          </Text>
          {!canClear && <Icon name={icon} size={20} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            color={colors.muted}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
