import {LIMITS} from '@staffroom/protocol';
import {useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {Icon} from 'src/components/text/Icon';
import {colors, radii, sizes, spacing} from 'src/theme';

import {BareInput} from './BareInput';
import {fieldBox} from './Field';

type Props = {
  /** Its name, and its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({label, style, ...input}: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.search, focused && fieldBox.focused, style]}>
      <Icon name="magnify" color="textSecondary" />
      <BareInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.searchQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {
    minHeight: sizes.search,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.search,
    backgroundColor: colors.fill,
  },
  input: {flex: 1, minWidth: 0, alignSelf: 'stretch'},
});
