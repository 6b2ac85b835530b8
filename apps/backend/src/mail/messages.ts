import type { Claim, Language, TeamRole } from "@decivino/validators";
import type { BackendConfig, MailMessage } from "../dependencies";
import { INVITATION_LIFETIME_DAYS } from "../models/invitation.model";
import type { VenueRecord } from "../models/records";
import { getTranslator } from "../translator";
import {
  createReasonBlocks,
  createVenueBlocks,
  getConsoleUrl,
  renderMail,
  type Recipient,
} from "./render-mail";

const LANGUAGE_BY_COUNTRY: Partial<Record<string, Language>> = { CZ: "cs", SK: "cs", PL: "pl" };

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
  { status, reason, venueId, venueName, venueAddress }: Claim,
  config: BackendConfig,
): Promise<MailMessage> {
  const t = getTranslator(recipient.language);
  const section = status === "approved" ? "mail.claimApproved" : "mail.claimRejected";
  const consoleButton = {
    kind: "button",
    text: t("mail.claimApproved.action"),
    url: getConsoleUrl(config, `/operator/${venueId}`),
  } as const;
  return renderMail(
    recipient,
    {
      subject: t(`${section}.subject`, { venueName }),
      heading: t(`${section}.heading`),
      blocks: [
        ...createVenueBlocks({ name: venueName, address: venueAddress }),
        { kind: "paragraph", text: t(`${section}.decision`) },
        ...createReasonBlocks(reason, recipient.language),
        { kind: "paragraph", text: t(`${section}.nextStep`) },
        ...(status === "approved" ? [consoleButton] : []),
      ],
    },
    config,
  );
}

/** The language is that of the first venue, whether or not `email` has an account. */
export function renderInvitationMail(
  { email, role }: { email: string; role: TeamRole },
  venues: [VenueRecord, ...VenueRecord[]],
  config: BackendConfig,
): Promise<MailMessage> {
  const [{ name: venueName, country }] = venues;
  const language = LANGUAGE_BY_COUNTRY[country] ?? "en";
  const t = getTranslator(language);
  const paragraphs = [
    t(`mail.invitation.role.${role}`),
    ...(venues.some((venue) => venue.isPositionApproximate) ? [t("mail.invitation.pin")] : []),
    t("mail.invitation.instruction", { email }),
  ];
  return renderMail(
    { email, language },
    {
      subject: t(`mail.invitation.${venues.length > 1 ? "branchesSubject" : "subject"}`, {
        venueName,
      }),
      heading: t("mail.invitation.heading"),
      blocks: [
        { kind: "paragraph", text: t("mail.invitation.introduction") },
        ...venues.flatMap(createVenueBlocks),
        ...paragraphs.map((text) => ({ kind: "paragraph", text }) as const),
        {
          kind: "button",
          text: t("mail.invitation.action"),
          url: getConsoleUrl(config, "/invitations"),
        },
        { kind: "note", text: t("mail.invitation.expiry", { days: INVITATION_LIFETIME_DAYS }) },
      ],
    },
    config,
  );
}
