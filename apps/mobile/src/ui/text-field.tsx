import { TEXT_SIZES } from '@repo/design-tokens';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { FONT_FAMILIES, MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
export const URL_INPUT_PROPS = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

function Input({ style, ...props }: InputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
      {...props}
    />
  );
}

export interface TextFieldProps extends InputProps {
  label: string;
  /** `outlined` stands alone; `row` is a row of a `Card`. */
  variant?: 'outlined' | 'row';
  error?: string;
  hint?: string;
  /** Shown at the end of the label line. */
  labelAction?: ReactNode;
}

export function TextField({
  label,
  variant = 'outlined',
  error,
  hint,
  labelAction,
  secureTextEntry,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isOutlined = variant === 'outlined';
  const focusColor = isFocused ? 'accent' : undefined;
  const highlightColor = error ? 'danger' : focusColor;

  return (
    <View style={isOutlined ? styles.outlinedField : [styles.rowField, Boolean(error || hint) && styles.captionedRow]}>
      <Row style={styles.labelLine}>
        {isOutlined ? (
          <Text size="small" weight="semibold">
            {label}
          </Text>
        ) : (
          <Text size="caption" color={highlightColor ?? 'textMuted'}>
            {label}
          </Text>
        )}
        <View style={styles.labelAction}>{labelAction}</View>
      </Row>
      <Row
        style={
          isOutlined && [
            styles.box,
            { backgroundColor: colors.surface, borderColor: colors[highlightColor ?? 'border'] },
          ]
        }
      >
        <Input
          aria-label={label}
          secureTextEntry={secureTextEntry && !isRevealed}
          hitSlop={isOutlined ? undefined : { top: SPACING.xl, bottom: SPACING.sm }}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
          style={[isOutlined ? styles.outlinedInput : styles.rowInput, props.style]}
        />
        {secureTextEntry && (
          <IconButton
            variant="muted"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      {error ? (
        <Text role="alert" size="small" color="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text size="small" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface SearchFieldProps extends InputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.search, { backgroundColor: colors.fill }]}>
      <Icon icon={Search} size={18} />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
        {...props}
      />
      {props.value !== '' && (
        <IconButton variant="muted" icon={CircleX} label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_SIZES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 66, textAlignVertical: 'top' },
  outlinedField: { gap: 6 },
  outlinedInput: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  box: { minHeight: MIN_ROW_HEIGHT, borderWidth: 1, borderRadius: RADIUS.control },
  rowField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  captionedRow: { paddingBottom: SPACING.md },
  rowInput: { paddingVertical: SPACING.xs },
  labelLine: { justifyContent: 'space-between' },
  labelAction: { marginVertical: -SPACING.md },
  search: { paddingLeft: SPACING.md, borderRadius: 12 },
  searchInput: { minHeight: MIN_TOUCH_SIZE },
});
