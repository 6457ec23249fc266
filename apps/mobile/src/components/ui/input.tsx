import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { fonts, layout, makeStyles, radius, space, useTheme } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Tap, type TapProps } from "./tap";
import { Text, TextSlot } from "./text";

export function ErrorLine({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={17} color="negative" />
      <Text variant="small" color="negative">
        {text}
      </Text>
    </Row>
  );
}

type FrameProps = { label: string; hint?: string; error?: string; hideLabel?: boolean };

/** A label above a control, and its hint or its problem below. */
export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <ErrorLine text={error} />
      ) : (
        <TextSlot variant="caption" color="muted">
          {hint}
        </TextSlot>
      )}
    </View>
  );
}

export type InputProps = TextInputProps &
  FrameProps & {
    icon?: IconName;
    /** A unit, or a button, at the end of the box. */
    trailing?: ReactNode;
    /** Marks the box when its problem is worded elsewhere. */
    invalid?: boolean;
    /** The faint edge of a search box, which its icon already marks. */
    quiet?: boolean;
    disabled?: boolean;
    ref?: Ref<TextInput>;
  };

export function Input({
  label,
  hint,
  error,
  hideLabel,
  icon,
  trailing,
  invalid = Boolean(error),
  quiet,
  disabled,
  onFocus,
  onBlur,
  style,
  ...rest
}: InputProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View
        style={[
          styles.box,
          quiet && styles.quiet,
          focused && styles.focused,
          invalid && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          readOnly={disabled}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          {...rest}
        />
        <TextSlot color="muted" style={styles.unit}>
          {trailing}
        </TextSlot>
      </View>
    </FieldFrame>
  );
}

type SelectBoxProps = FrameProps &
  Pick<TapProps, "onPress" | "disabled" | "ref"> & { text?: string; placeholder: string; icon?: IconName };

/** Looks like an input, and opens a picker. */
export function SelectBox({
  label,
  hint,
  error,
  hideLabel,
  text,
  placeholder,
  icon,
  ...rest
}: SelectBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <FieldFrame label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <Tap
        aria-label={`${label}: ${text ?? placeholder}`}
        style={[styles.box, styles.select, Boolean(error) && styles.invalid]}
        {...rest}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        <Text color={text ? "text" : "muted"} style={styles.chosen}>
          {text ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Tap>
    </FieldFrame>
  );
}

// Safari on a phone zooms in on a field whose text is any smaller.
const FONT_SIZE = 16;

const useStyles = makeStyles(({ colors }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: layout.touch + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  quiet: { borderColor: colors.border },
  focused: { borderColor: colors.focus, boxShadow: `0 0 0 3px ${colors.infoSoft}` },
  invalid: { borderColor: colors.negative },
  disabled: { borderColor: colors.border, backgroundColor: colors.band },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touch,
    paddingLeft: 0,
    paddingRight: space.xs,
    fontFamily: fonts.regular,
    fontSize: FONT_SIZE,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, paddingVertical: space.md, textAlignVertical: "top" },
  unit: { flexShrink: 0, paddingRight: 14 },
  select: { paddingRight: space.lg, paddingVertical: space.xs },
  chosen: { flex: 1, fontSize: FONT_SIZE },
}));
