/** The `mutation` of a form that changes only the draft. */
export const LOCAL_SUBMISSION = { isPending: false, isSuccess: false, error: null };
