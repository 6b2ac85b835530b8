import { Fragment, type ReactElement, type ReactNode } from "react";
import { useScreenResetCount } from "@/stores/session-store";

type MemberScreenScopeProps = { children: ReactNode };

/** Discards a screen's state, such as a draft or an open sheet, when its member leaves. */
export function MemberScreenScope({ children }: MemberScreenScopeProps): ReactElement {
  return <Fragment key={useScreenResetCount()}>{children}</Fragment>;
}
