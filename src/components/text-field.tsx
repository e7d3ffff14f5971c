import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { FONT_FAMILIES, RADII, SIZES, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus"> {
  readonly label: string;
  /** Leaves the label to screen readers. */
  readonly isLabelHidden?: boolean;
  readonly errorMessage?: string;
  readonly icon?: IconComponent;
  readonly trailing?: ReactNode;
}

/**
 * In a sheet or dialog, `value` arrives one commit after the keystroke. A phone's `TextInput` would
 * revert the text meanwhile, which moves the cursor and ends autocorrect and IME composition.
 */
function useTypedText(value: string | undefined): [string | undefined, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [value === undefined ? undefined : text, setText];
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  icon,
  trailing,
  value,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useTypedText(value);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = errorMessage === undefined ? validBorderColor : colors.danger;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          disableFullscreenUI
          {...inputProps}
          value={typedText}
          onChangeText={(text) => {
            setTypedText(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: SPACING.md,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 220, textAlignVertical: "top" },
});
