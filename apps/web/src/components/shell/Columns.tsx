import type { ReactElement, ReactNode } from "react";

type ColumnsProps = { children: ReactNode; aside: ReactNode };

/** Two columns, which stack in a narrow window. */
export function Columns({ children, aside }: ColumnsProps): ReactElement {
  return (
    <div className="columns">
      <div>{children}</div>
      {aside && <div>{aside}</div>}
    </div>
  );
}
