import type { ReactElement } from "react";
import { Switch } from "react-native-paper";
import { MenuRow } from "@/components/MenuRow";
import { SurfaceCard } from "@/components/SurfaceCard";
import { useBoundField } from "@/hooks/use-bound-field";

type SwitchFieldProps = { label: string; description?: string };

export function SwitchField({ label, description }: SwitchFieldProps): ReactElement {
  const { value, setValue } = useBoundField<boolean>();

  return (
    <SurfaceCard isPadded={false}>
      <MenuRow
        title={label}
        description={description}
        trailing={<Switch aria-label={label} value={value} onValueChange={setValue} />}
      />
    </SurfaceCard>
  );
}
