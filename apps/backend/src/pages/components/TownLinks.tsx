/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import { getTownKey, type TownList } from "../../controllers/directory.controller";
import { usePageRequest } from "../page-context";

export function TownLinks({ towns }: Pick<TownList, "towns">): JSX.Element {
  const { t, language, getHref } = usePageRequest();

  return (
    <ul class="tiles">
      {towns.map((town) => (
        <li>
          <a href={getHref(`/town/${getTownKey(town)}`)}>
            <b>{town.name[language]}</b>
            <span class="caption">{t("pages.towns.venueCount", { count: town.venueCount })}</span>
          </a>
        </li>
      ))}
    </ul>
  );
}
