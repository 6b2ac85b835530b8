import type { ReactElement } from "react";
import { SurfaceCard } from "@/components/SurfaceCard";
import { SwitchRow } from "@/components/SwitchRow";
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
