import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useText } from '../../contexts/LanguageContext';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { useControl } from '../forms/Field';
import { Icon } from '../Icon';
import { useControlHeight } from './density';
import { IconButton } from './IconButton';

const TYPING_PAUSE = 250;

/** Calls `onChange` once the typing pauses, so it can drive a query or the address directly. */
export function SearchBar({ label, value = '', onChange, style }) {
  const styles = useStyles(makeStyles);
  const { colors } = useTheme();
  const { t } = useText();
  const control = useControl({});
  const minHeight = useControlHeight();
  // What is typed but not yet handed on.
  const [typed, setTyped] = useState(null);
  const text = typed ?? value;

  function search(words) {
    setTyped(null);
    onChange(words);
  }

  const searchTyped = useEffectEvent(() => search(typed));
  useEffect(() => {
    if (typed === null) return undefined;
    const timer = setTimeout(searchTyped, TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <View style={[styles.bar, style]}>
      <TextInput
        {...control.inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={setTyped}
        onSubmitEditing={() => search(text)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
        style={[
          control.style,
          control.textStyle,
          styles.input,
          { minHeight },
          text !== '' && styles.clearable,
        ]}
      />
      <Icon name="magnify" style={styles.icon} />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('ui.clearSearch')}
          onPress={() => search('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const makeStyles = () => ({
  bar: { justifyContent: 'center' },
  input: { paddingLeft: 40, paddingVertical: 6 },
  clearable: { paddingRight: 44 },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
