import type { Language } from "@decivino/validators";
import { createUnsubscribeToken } from "../controllers/digests.controller";
import type { BackendConfig, MailMessage } from "../dependencies";
import type { Notice, VenueActivity, VenueNotice } from "../models/notice.model";
import type { UserRecord } from "../models/records";
import { getTranslator } from "../translator";
import type { MailBlock } from "./MailDocument";
import {
  createReasonBlocks,
  createVenueBlocks,
  getConsoleUrl,
  renderMail,
  type MailContent,
} from "./render-mail";

function createVenueNoticeContent(
  { kind, venue, reason }: VenueNotice,
  language: Language,
): MailContent {
  const t = getTranslator(language);
  return {
    subject: t(`mail.${kind}.subject`, { venueName: venue.name }),
    heading: t(`mail.${kind}.heading`),
    blocks: [
      ...createVenueBlocks(venue),
      ...createReasonBlocks(reason, language),
      { kind: "paragraph", text: t(`mail.${kind}.explanation`) },
    ],
  };
}

function createActivityBlocks(
  venue: VenueActivity,
  language: Language,
  config: BackendConfig,
): MailBlock[] {
  const t = getTranslator(language);
  const itemCountByScreen = {
    feedback: venue.ratingCount,
    reports: venue.reportCount,
    wines: Number(venue.isConfirmationDue),
  };
  const links = (["feedback", "reports", "wines"] as const)
    .filter((screenName) => itemCountByScreen[screenName] > 0)
    .map((screenName): MailBlock => ({
      kind: "item",
      text: t(`mail.operatorDigest.${screenName}`, { itemCount: itemCountByScreen[screenName] }),
      url: getConsoleUrl(config, `/operator/${venue.id}/${screenName}`),
    }));
  return [...createVenueBlocks(venue), ...links];
}

function createDigestContent(
  digest: Exclude<Notice, VenueNotice>,
  language: Language,
  config: BackendConfig,
): MailContent {
  const t = getTranslator(language);
  if (digest.kind === "operatorDigest") {
    const hasFeedback = digest.venues.some((venue) => venue.ratingCount + venue.reportCount > 0);
    const section = hasFeedback ? "mail.operatorDigest" : "mail.confirmationReminder";
    return {
      subject: t(`${section}.subject`),
      heading: t(`${section}.heading`),
      blocks: digest.venues.flatMap((venue) => createActivityBlocks(venue, language, config)),
    };
  }
  return {
    subject: t("mail.adminDigest.subject", { itemCount: digest.claimCount + digest.reportCount }),
    heading: t("mail.adminDigest.heading"),
    blocks: [
      { kind: "paragraph", text: t("mail.adminDigest.claims", { itemCount: digest.claimCount }) },
      { kind: "item", text: t("mail.adminDigest.reports", { itemCount: digest.reportCount }) },
      { kind: "button", text: t("mail.adminDigest.action"), url: getConsoleUrl(config, "/admin") },
    ],
  };
}

/** A digest can be turned off; a notice about a venue or about access to it cannot. */
export async function renderNoticeMail(
  user: UserRecord,
  notice: Notice,
  config: BackendConfig,
): Promise<MailMessage> {
  const { id: userId, language } = user;
  if ("venue" in notice)
    return renderMail(user, createVenueNoticeContent(notice, language), config);

  const token = createUnsubscribeToken(config, { userId, kind: notice.kind });
  const url = `${config.publicUrl}/unsubscribe/${token}?lang=${language}`;
  const content = createDigestContent(notice, language, config);
  content.blocks.push({
    kind: "note",
    text: getTranslator(language)("mail.unsubscribe.action"),
    url,
  });
  return {
    ...(await renderMail(user, content, config)),
    headers: {
      "List-Unsubscribe": `<${url}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}
