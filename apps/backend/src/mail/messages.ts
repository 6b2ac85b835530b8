import type { Claim, User } from "@decivino/validators";
import { html } from "hono/html";
import type { BackendConfig, MailMessage } from "../dependencies";
import { getTranslator } from "../translator";
import { MailDocument, type MailDocumentProps } from "./MailDocument";

type Recipient = Pick<User, "email" | "language">;

/** Renders the text and the HTML part from the same content. */
async function renderMail(
  { email, language }: Recipient,
  content: Pick<MailDocumentProps, "subject" | "heading" | "blocks">,
  { contactEmail }: BackendConfig,
): Promise<MailMessage> {
  const footer = getTranslator(language)("mail.footer", { contactEmail });
  const document = MailDocument({ ...content, language, footer });
  return {
    to: email,
    subject: content.subject,
    text: [content.heading, ...content.blocks.map(({ text }) => text), footer].join("\n\n"),
    html: String(await html`<!doctype html>${document}`),
  };
}

export function renderSignInMail(
  recipient: Recipient,
  code: string,
  lifetimeMinutes: number,
  config: BackendConfig,
): Promise<MailMessage> {
  const t = getTranslator(recipient.language);
  return renderMail(
    recipient,
    {
      subject: t("mail.signIn.subject", { code }),
      heading: t("mail.signIn.heading"),
      blocks: [
        { kind: "paragraph", text: t("mail.signIn.instruction", { minutes: lifetimeMinutes }) },
        { kind: "code", text: code },
        { kind: "note", text: t("mail.signIn.warning") },
      ],
    },
    config,
  );
}

export function renderClaimDecisionMail(
  recipient: Recipient,
  { status, reason, venueName }: Claim,
  config: BackendConfig,
): Promise<MailMessage> {
  const t = getTranslator(recipient.language);
  const section = status === "approved" ? "mail.claimApproved" : "mail.claimRejected";
  return renderMail(
    recipient,
    {
      subject: t(`${section}.subject`, { venueName }),
      heading: t(`${section}.heading`),
      blocks: [
        { kind: "paragraph", text: t(`${section}.decision`, { venueName }) },
        ...(reason === null ? [] : [{ kind: "quote", text: reason } as const]),
        { kind: "paragraph", text: t(`${section}.nextStep`) },
      ],
    },
    config,
  );
}
