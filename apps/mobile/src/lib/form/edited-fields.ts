import type { AnyFormState } from "@tanstack/react-form";

/** A create request sends `fields`; an update request sends `editedFields`. */
export type FormSubmission<Fields> = { fields: Fields; editedFields: Partial<Fields> };

/** Includes edits to the elements of an array field, such as `extraPours[0].glassMl`. */
export function hasEditedField(
  { fieldMeta }: AnyFormState,
  fieldNames: readonly string[],
): boolean {
  return Object.entries(fieldMeta).some(
    ([path, meta]) => meta?.isDirty && fieldNames.includes(path.replace(/\[.*/, "")),
  );
}

/**
 * Omits the fields that the user did not edit, so that an update keeps another operator's changes.
 * `fieldNamesByKey` names the form fields behind a key, where they differ from that key.
 */
export function pickEditedFields<Fields extends object>(
  formState: AnyFormState,
  fields: Fields,
  fieldNamesByKey: Partial<Record<keyof Fields, readonly string[]>> = {},
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([key]) =>
      hasEditedField(formState, fieldNamesByKey[key as keyof Fields] ?? [key]),
    ),
  ) as Partial<Fields>;
}
