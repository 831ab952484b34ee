import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import type { Theme } from '@/theme/theme';
import { Icon } from '@components/Icon';
import { IconButton } from '@components/IconButton';
import { INPUT_PADDING, createInputStyles } from '@components/inputStyles';
import { useTextInputProps } from '@hooks/useTextInputProps';
import { useThemedStyles } from '@hooks/useTheme';

type SearchFieldProps = Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'onSubmitEditing' | 'placeholder'
> & {
  /** The field's name for screen readers, and its default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export const SearchField = ({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement => {
  const styles = useThemedStyles(createStyles);
  const inputStyles = useThemedStyles(createInputStyles);
  const themedProps = useTextInputProps();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}
    >
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, styles.input]}
        {...themedProps}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
};

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    box: { paddingLeft: INPUT_PADDING },
    input: { paddingHorizontal: spacing.sm },
  });
