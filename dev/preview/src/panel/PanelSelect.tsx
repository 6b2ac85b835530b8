import { useId, type ReactElement } from "react";

type PanelSelectProps<Value> = {
  label: string;
  valuesByLabel: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
};

export function PanelSelect<Value>({
  label,
  valuesByLabel,
  value,
  onChange,
}: PanelSelectProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="panel-row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={JSON.stringify(value)}
        onChange={(event) => onChange(JSON.parse(event.target.value) as Value)}
      >
        {Object.entries(valuesByLabel).map(([optionLabel, optionValue]) => (
          <option key={optionLabel} value={JSON.stringify(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
