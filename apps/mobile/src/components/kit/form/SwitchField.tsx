import type { ReactElement } from "react";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useBoundField } from "@/hooks/use-bound-field";

type SwitchFieldProps = { label: string; description?: string };

export function SwitchField({ label, description }: SwitchFieldProps): ReactElement {
  const { value, setValue } = useBoundField<boolean>();

  return (
    <SurfaceCard isPadded={false}>
      <SwitchRow title={label} description={description} isChecked={value} onChange={setValue} />
    </SurfaceCard>
  );
}
