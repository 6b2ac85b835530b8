/** The Android channel that the app creates and that each notification names. */
export const NOTIFICATION_CHANNEL_ID = "venue-events";
