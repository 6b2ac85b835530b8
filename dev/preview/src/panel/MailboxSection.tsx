import type { RecordedMessages } from "@decivino/dev-server/dev-client";
import type { ReactElement } from "react";
import { LogSection } from "./LogSection";

type MailboxSectionProps = Pick<RecordedMessages, "mail">;

export function MailboxSection({ mail }: MailboxSectionProps): ReactElement {
  const latestCodeIndex = mail.findLastIndex(({ signInCode }) => signInCode !== null);

  return (
    <LogSection title="Mailbox" emptyText="Sign in with any e-mail address. Its code arrives here.">
      {mail.map(({ to, subject, text, signInCode }, index) => (
        <div key={index} className="panel-entry">
          {index === latestCodeIndex && <output aria-label="Latest code">{signInCode}</output>}
          <details>
            <summary>
              {subject}
              <small>To {to}</small>
            </summary>
            <small>{text}</small>
          </details>
        </div>
      ))}
    </LogSection>
  );
}
