import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, radius, size, space, typography } from '@/constants/theme';

export type TextFieldProps = TextInputProps & {
  /** Names the field for a screen reader. A `Section` around it shows the label and the error. */
  label: string;
  invalid?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  invalid,
  multiline,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      multiline={multiline}
      placeholderTextColor={color.textFaint}
      style={[
        fieldStyles.field,
        multiline && fieldStyles.tall,
        invalid && fieldStyles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}

const fieldStyles = StyleSheet.create({
  field: {
    ...typography.body,
    minHeight: size.button,
    // A browser would not let it shrink to share a row with a button.
    minWidth: 0,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    color: color.text,
    backgroundColor: color.page,
  },
  tall: { minHeight: size.button * 2, textAlignVertical: 'top' },
  invalid: { borderColor: color.danger },
});
