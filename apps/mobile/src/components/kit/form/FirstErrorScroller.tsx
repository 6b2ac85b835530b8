import { useStore } from "@tanstack/react-form";
import { use, useEffect } from "react";
import { FieldScrollerContext } from "@/lib/form/field-scroller";
import type { useFormContext } from "@/lib/form/form-contexts";

type FirstErrorScrollerProps = {
  form: ReturnType<typeof useFormContext>;
  /** The backend can reject a field that passed the form's validation. */
  submissionError: Error | null;
};

/** Scrolls the enclosing `ScrollContent` to its first invalid field after each attempt to submit. */
export function FirstErrorScroller({ form, submissionError }: FirstErrorScrollerProps): null {
  const fieldScroller = use(FieldScrollerContext);
  const attemptCount = useStore(form.store, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );

  useEffect(() => {
    if (!fieldScroller || attemptCount === 0) return;
    // A sheet's portal renders the errors in a later commit.
    const frameId = requestAnimationFrame(fieldScroller.scrollToFirstError);
    return () => cancelAnimationFrame(frameId);
  }, [fieldScroller, attemptCount, submissionError]);

  return null;
}
