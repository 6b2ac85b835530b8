import type { OperatorVenue } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SearchField } from "@/components/kit/controls/SearchField";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { ConfirmationStatus } from "@/components/operator/wines/ConfirmationStatus";
import { OlderWinesButton } from "@/components/operator/wines/OlderWinesButton";
import { EMPTY_LIST_FILTER, useOperatorWineList } from "@/hooks/operator/use-operator-wines";
import { SelectionActions } from "./SelectionActions";
import { WineRow } from "./WineRow";
import "./wine-table.css";

const ROWS_PER_PAGE = 50;

type WineTableProps = { venue: OperatorVenue };

export function WineTable({ venue }: WineTableProps): ReactElement {
  const { t } = useTranslation();
  const { filter, setFilter, scopeChoices, wines, olderWinesQuery } = useOperatorWineList(venue);
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const shownWines = wines.slice(0, rowCount);
  const selectedWines = shownWines.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedWines.length === shownWines.length;

  function toggleSelection(wineId: string): void {
    setSelectedIds((ids) =>
      ids.includes(wineId) ? ids.filter((id) => id !== wineId) : [...ids, wineId],
    );
  }

  return (
    <div className="wine-table">
      <div className="toolbar">
        <SearchField
          label={t("operator.wines.search")}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
        <RadioChips
          layout="wrap"
          label={t("operator.wines.filter")}
          choices={scopeChoices}
          selectedValue={filter.scope}
          onSelect={(scope) => setFilter({ ...filter, scope })}
        />
      </div>
      <div className="toolbar">
        <small>{t("browser.wines.hint")}</small>
        <ConfirmationStatus venue={venue} />
      </div>
      {wines.length === 0 ? (
        <StatusMessage icon="magnify" title={t("operator.wines.noMatch")}>
          <ActionButton
            mode="tonal"
            label={t("operator.wines.showAll")}
            onPress={() => setFilter(EMPTY_LIST_FILTER)}
          />
        </StatusMessage>
      ) : (
        <table>
          <thead>
            <tr>
              <th>
                <label>
                  <input
                    type="checkbox"
                    aria-label={t("browser.wines.selectAll")}
                    checked={isAllSelected}
                    onChange={() =>
                      setSelectedIds(isAllSelected ? [] : shownWines.map(({ id }) => id))
                    }
                  />
                </label>
              </th>
              <th>{t("browser.wines.wine")}</th>
              <th className="style">{t("browser.wines.style")}</th>
              <th className="prices">{t("operator.wineForm.pours")}</th>
              <th>{t("browser.wines.isActive")}</th>
            </tr>
          </thead>
          <tbody>
            {shownWines.map((wine) => (
              <WineRow
                key={wine.id}
                venue={venue}
                wine={wine}
                isSelected={selectedIds.includes(wine.id)}
                onToggle={toggleSelection}
              />
            ))}
          </tbody>
        </table>
      )}
      <div className="table-end">
        {wines.length > rowCount ? (
          <ActionButton
            mode="text"
            label={t("common.showMore")}
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        ) : (
          <OlderWinesButton query={olderWinesQuery} />
        )}
      </div>
      {selectedWines.length > 0 && (
        <SelectionActions wines={selectedWines} onClear={() => setSelectedIds([])} />
      )}
    </div>
  );
}
