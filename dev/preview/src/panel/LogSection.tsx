import type { ReactElement } from "react";
import { PanelSection } from "./PanelSection";

const VISIBLE_ENTRY_COUNT = 3;

type LogSectionProps = { title: string; emptyText: string; children: ReactElement[] };

/** Shows the last entries of a log, newest first. */
export function LogSection({ title, emptyText, children }: LogSectionProps): ReactElement {
  return (
    <PanelSection title={title}>
      {children.length > 0 ? children.slice(-VISIBLE_ENTRY_COUNT).reverse() : <p>{emptyText}</p>}
    </PanelSection>
  );
}
