import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, space, TOUCH_TARGET, type } from '../../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import { MAX_TEXT_SCALE } from '../textScale';
import FieldBox from './FieldBox';
import FieldFrame from './FieldFrame';

export default function Input({
  label,
  optional,
  hint,
  error,
  icon,
  prefix,
  suffix,
  accessory,
  multiline,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  boxStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  return (
    <FieldFrame
      label={label}
      optional={optional}
      hint={hint}
      error={error}
      style={style}
    >
      <FieldBox focused={focused} invalid={Boolean(error)} style={boxStyle}>
        {icon && <Icon name={icon} size={20} style={styles.leading} />}
        {Boolean(prefix) && (
          <Text color={colors.muted} style={styles.leading}>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !revealed}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.brand}
          // What is typed here is about clients, so the phone must not offer to remember it.
          autoComplete="off"
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline]}
          {...props}
        />
        {Boolean(suffix) && (
          <Text color={colors.muted} style={styles.trailing}>
            {suffix}
          </Text>
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            color={colors.muted}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {accessory}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 220,
    paddingTop: space.md,
    textAlignVertical: 'top',
  },
  leading: { marginLeft: space.md, marginRight: -space.xs },
  trailing: { marginRight: space.md },
});
