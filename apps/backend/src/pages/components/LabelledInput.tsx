/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";

type LabelledInputProps = JSX.IntrinsicElements["input"] & {
  name: string;
  label: string;
  errorMessage?: string;
};

export function LabelledInput({
  label,
  errorMessage,
  ...inputProps
}: LabelledInputProps): JSX.Element {
  const { name } = inputProps;
  const errorId = errorMessage && `${name}-error`;

  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        required
        aria-invalid={errorMessage ? "true" : undefined}
        aria-describedby={errorId}
        {...inputProps}
      />
      {errorMessage && (
        <p id={errorId} role="alert">
          {errorMessage}
        </p>
      )}
    </div>
  );
}
