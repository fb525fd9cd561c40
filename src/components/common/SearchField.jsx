import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import Input from './forms/Input';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 100;

export default function SearchField({
  label,
  placeholder = label,
  onChangeText,
  autoFocus,
  style,
}) {
  const [text, setText] = useState('');

  function change(next) {
    setText(next);
    onChangeText(next);
  }

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={change}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      icon="magnify"
      accessory={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={colors.muted}
            onPress={() => change('')}
          />
        )
      }
      boxStyle={styles.box}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.card },
});
