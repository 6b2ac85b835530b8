import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { Divider } from "react-native-paper";
import { SurfaceCard } from "./SurfaceCard";

type RowGroupProps = { children: ReactNode };

/** A card of rows with dividers between them. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <SurfaceCard isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider horizontalInset />}
            {row}
          </Fragment>
        ))}
    </SurfaceCard>
  );
}
