import type { ReactElement } from "react";
import { Logo } from "@/components/kit/primitives/Logo";
import { useLanguage } from "@/stores/preferences-store";

/** Links to the public home page. */
export function Brand(): ReactElement {
  return (
    <a className="brand" href={`/?lang=${useLanguage()}`} aria-label="Decivino">
      <Logo size={36} />
      Decivino
    </a>
  );
}
