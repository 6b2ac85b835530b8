/** @jsxImportSource hono/jsx */
import type { WineSection } from "@decivino/common";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { GlassIcon } from "./GlassIcon";
import { WineEntry } from "./WineEntry";

type MenuSectionsProps = { sections: WineSection[] };

export function MenuSections({ sections }: MenuSectionsProps): JSX.Element {
  const { t } = usePageRequest();

  return (
    <>
      {sections.map(({ category, wines }) => {
        const isSparkling = category === "sparkling";
        return (
          <section class="menu-section" id={category}>
            <h2>
              <GlassIcon colour={isSparkling ? "white" : category} isSparkling={isSparkling} />
              {t(`vocabulary.colourSection.${category}`)}
            </h2>
            <ul class="rows">
              {wines.map((wine) => (
                <WineEntry wine={wine} />
              ))}
            </ul>
          </section>
        );
      })}
      {sections.length > 0 && <p class="caption menu-note">{t("vocabulary.sulphiteNote")}</p>}
    </>
  );
}
