import type { ReactElement, ReactNode } from "react";

type PanelSectionProps = { title: string; children: ReactNode };

export function PanelSection({ title, children }: PanelSectionProps): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
