import type { PushMessage, PushSender } from "@decivino/backend/dependencies";

type RecordedPush = PushMessage & { userIds: string[]; sentAt: string };

export type RecordingPushSender = PushSender & {
  /** Oldest first. */
  sends: RecordedPush[];
};

export function createRecordingPushSender(): RecordingPushSender {
  const sends: RecordedPush[] = [];
  return {
    sends,
    send(userIds, message) {
      sends.push({ ...message, userIds, sentAt: new Date().toISOString() });
      return Promise.resolve();
    },
  };
}
