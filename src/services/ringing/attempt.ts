/**
 * For a call to the phone whose failure must hold nothing else up. Android rejects every
 * notification while they are denied, and the red banner already says so.
 */
export const attempt = (call: Promise<unknown>) => void call.catch(() => undefined);
