import type { Endpoint } from "@decivino/common";
import type { VenueDetail } from "@decivino/validators";
import type { Flow, Step } from "../screenshots/flow";
import type { Account, TestBackend } from "../support/test-backend";

type StateContext = {
  backend: TestBackend;
  /** The account of `login`. */
  account: Account;
  /** The venue of `venueName`, as it was when the app started. */
  venue: VenueDetail;
};

/** A form or an action that writes. */
export type WriteCase = Omit<Flow, "scenes" | "isPublicPage"> & {
  name: string;
  endpoint: Endpoint;
  /** The last step sends the request. Its tap is repeated, and its response is lost. */
  steps: Step[];
  /** Defaults to the message for an unreachable backend; `null` for a background write. */
  failureText?: string | null;
  /** Run after the reconnection: they try again, or check that the screen has caught up. */
  recoverySteps: Step[];
  readState: (context: StateContext) => Promise<unknown>;
  /** Compared with the result of `readState`, as `toMatchObject` compares a property. */
  expectedState: unknown;
};
