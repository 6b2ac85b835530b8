import type { DevClient, RecordedMessages } from "@decivino/dev-server/dev-client";
import { useEffect, useState } from "react";

const POLLING_INTERVAL_MS = 1000;

type MessagesState = RecordedMessages & { isServerReachable: boolean };

export function useRecordedMessages(devClient: DevClient): MessagesState {
  const [state, setState] = useState<MessagesState>({
    mail: [],
    notifications: [],
    isServerReachable: true,
  });

  useEffect(() => {
    function loadMessages(): void {
      devClient.getMessages().then(
        (messages) => setState({ ...messages, isServerReachable: true }),
        () => setState((previousState) => ({ ...previousState, isServerReachable: false })),
      );
    }
    loadMessages();
    const timer = setInterval(loadMessages, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [devClient]);

  return state;
}
