import type { DevClient } from "@decivino/dev-server/dev-client";
import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import { useState, type ReactElement } from "react";
import { endSession, startSession, useCurrentUser } from "@/stores/session-store";
import { PanelSection } from "./PanelSection";

const LOGINS = [
  { label: "Member", email: TEST_LOGINS.member },
  { label: "Operator", email: TEST_LOGINS.operator },
  { label: "Staff", email: TEST_LOGINS.staff },
  { label: "Admin", email: TEST_LOGINS.admin },
];

type LoginsSectionProps = { devClient: DevClient };

export function LoginsSection({ devClient }: LoginsSectionProps): ReactElement {
  const user = useCurrentUser();
  const [errorMessage, setErrorMessage] = useState<string>();

  function switchAccount(email: string): void {
    setErrorMessage(undefined);
    devClient
      .createSession(email)
      .then(startSession, (error: Error) => setErrorMessage(error.message));
  }

  return (
    <PanelSection title="Test logins">
      <div className="panel-segments">
        <button aria-pressed={!user} onClick={() => endSession()}>
          Guest
        </button>
        {LOGINS.map(({ label, email }) => (
          <button
            key={email}
            aria-pressed={user?.email === email}
            onClick={() => switchAccount(email)}
          >
            {label}
          </button>
        ))}
      </div>
      <p>{user ? `Signed in as ${user.email}` : "One click signs in, without a code."}</p>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </PanelSection>
  );
}
