import { translateReason } from "@decivino/locales/server";
import type { Language, User } from "@decivino/validators";
import { html } from "hono/html";
import type { BackendConfig, MailMessage } from "../dependencies";
import { getTranslator } from "../translator";
import { MailDocument, type MailBlock, type MailDocumentProps } from "./MailDocument";

export type Recipient = Pick<User, "email" | "language">;
export type MailContent = Pick<MailDocumentProps, "subject" | "heading" | "blocks">;

/** Renders the text and the HTML part from the same content. */
export async function renderMail(
  { email, language }: Recipient,
  content: MailContent,
  { contactEmail }: BackendConfig,
): Promise<MailMessage> {
  const footer = getTranslator(language)("mail.footer", { contactEmail });
  const document = MailDocument({ ...content, language, footer });
  const paragraphs = content.blocks.map(({ text, url }) => (url ? `${text}\n${url}` : text));
  return {
    to: email,
    subject: content.subject,
    text: [content.heading, ...paragraphs, footer].join("\n\n"),
    html: String(await html`<!doctype html>${document}`),
  };
}

/** `screenPath` is the path of the same screen in the app. */
export function getConsoleUrl({ publicUrl }: BackendConfig, screenPath: string): string {
  return `${publicUrl}/console${screenPath}`;
}

/** The address tells branches of one name apart. */
export function createVenueBlocks(venue: { name: string; address: string }): MailBlock[] {
  return [
    { kind: "title", text: venue.name },
    { kind: "caption", text: venue.address },
  ];
}

export function createReasonBlocks(reason: string | null, language: Language): MailBlock[] {
  if (reason === null) return [];
  const text = getTranslator(language)("mail.reason", {
    reason: translateReason(reason, language),
  });
  return [{ kind: "quote", text }];
}
