import type { ReactElement } from "react";
import type { CallDescription } from "./describe-call";

type CallEntryProps = CallDescription;

export function CallEntry({ title, detail, url }: CallEntryProps): ReactElement {
  return (
    <div className="panel-entry">
      {title}
      {detail && <small>{detail}</small>}
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      )}
    </div>
  );
}
