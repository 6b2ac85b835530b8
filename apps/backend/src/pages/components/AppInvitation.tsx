/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { PhoneAppConfig } from "../../dependencies";
import { usePageRequest } from "../page-context";

type AppInvitationProps = {
  /** The screen to open. Without it the app opens on its first tab. */
  target?: { type: "venue" | "wine" | "event"; id: string };
  phoneApp: PhoneAppConfig | undefined;
};

/** Links through the app's scheme, because a same-origin link does not trigger a universal link. */
export function AppInvitation({ target, phoneApp }: AppInvitationProps): JSX.Element {
  const { t } = usePageRequest();
  const stores = [
    { name: "App Store", url: phoneApp?.appStoreUrl },
    { name: "Google Play", url: phoneApp?.playStoreUrl },
  ].filter(({ url }) => url);

  return (
    <section class="card invitation screen-only">
      <h2>{t(`pages.app.invitation.${target?.type ?? "home"}`)}</h2>
      <a
        class="button phone-only"
        href={target ? `decivino://${target.type}/${target.id}` : "decivino://"}
      >
        {t(target?.type === "wine" ? "pages.app.rate" : "pages.app.open")}
      </a>
      <p class="caption inline-list">
        {t(stores.length > 0 ? "pages.app.download" : "pages.app.requirement")}
        {stores.map(({ name, url }) => (
          <a class="link" href={url}>
            {name}
          </a>
        ))}
      </p>
    </section>
  );
}
