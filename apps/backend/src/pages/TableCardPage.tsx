/** @jsxImportSource hono/jsx */
import { LANGUAGES } from "@decivino/validators";
import { raw } from "hono/html";
import type { JSX } from "hono/jsx/jsx-runtime";
import { getTranslator } from "../translator";
import { Logo } from "./components/Logo";
import { PageLayout } from "./components/PageLayout";
import { usePageRequest } from "./page-context";

const CARDS_PER_SHEET = 4;
/** A longer name is set smaller, so that the card keeps its printed size. */
const MAX_LARGE_NAME_LENGTH = 32;

type TableCardPageProps = { venueName: string; menuUrl: string; qrCodeSvg: string };

export function TableCardPage({ venueName, menuUrl, qrCodeSvg }: TableCardPageProps): JSX.Element {
  const { t, language } = usePageRequest();
  const card = (
    <article class="table-card centered">
      <hgroup>
        <p class="overline">{t("pages.menu.title")}</p>
        <h2 class={venueName.length > MAX_LARGE_NAME_LENGTH ? "compact" : undefined}>
          {venueName}
        </h2>
      </hgroup>
      <a class="qr-code" href={menuUrl} aria-label={t("pages.tableCard.qrCode")}>
        {raw(qrCodeSvg)}
      </a>
      <div>
        <b>{t("pages.tableCard.instruction")}</b>
        {LANGUAGES.filter((option) => option !== language).map((option) => (
          <p class="caption" lang={option}>
            {getTranslator(option)("pages.tableCard.instruction")}
          </p>
        ))}
      </div>
      <p class="brand">
        <Logo />
        Decivino
      </p>
      <small class="secondary">{t("vocabulary.responsibleDrinking")}</small>
    </article>
  );

  return (
    <PageLayout title={`${venueName} – ${t("pages.tableCard.title")}`}>
      <header class="centered screen-only">
        <h1>{t("pages.tableCard.title")}</h1>
        <p class="secondary">{t("pages.tableCard.printHint")}</p>
      </header>
      <div class="card-sheet">{Array.from({ length: CARDS_PER_SHEET }, () => card)}</div>
    </PageLayout>
  );
}
