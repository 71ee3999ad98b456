import { useController } from "react-hook-form";

import TextField from "~/components/TextField";

export const EMAIL_INPUT = { inputMode: "email", autoCapitalize: "none", autoCorrect: false };

/** A TextField bound to `name` in a form of `useSchemaForm`. */
export default function FormField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
