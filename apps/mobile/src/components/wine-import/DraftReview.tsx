import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { CardList } from "@/components/kit/layout/CardList";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { Section } from "@/components/kit/layout/Section";
import { Notice } from "@/components/kit/status/Notice";
import type { WineImport } from "@/hooks/wine-import/use-wine-import";
import { SPACING } from "@/lib/theme";
import { translateFileError } from "@/lib/wine-import/labels";
import { listSharedQuestions } from "@/lib/wine-import/questions";
import {
  getRowStatus,
  listMissingWines,
  listReviewRows,
  type ReviewRow,
} from "@/lib/wine-import/review";
import { listReviewItems, listRowGroups, type ReviewItem } from "@/lib/wine-import/review-items";
import { setWinesKept, type ImportSession } from "@/stores/wine-import-store";
import { ColumnsRow } from "./ColumnsRow";
import { DraftRowCard } from "./DraftRowCard";
import { DraftRowSheet } from "./DraftRowSheet";
import { LinkSheet } from "./LinkSheet";
import { MissingWineRow } from "./MissingWineRow";
import { QuestionCard } from "./QuestionCard";

type DraftReviewProps = Pick<WineImport, "redraft" | "publication"> & {
  venueId: string;
  session: ImportSession;
};

export function DraftReview({
  venueId,
  session,
  redraft,
  publication,
}: DraftReviewProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ReviewItem>>(null);
  const [editedRow, setEditedRow] = useState<ReviewRow>();
  const [linkedRow, setLinkedRow] = useState<ReviewRow>();
  const error = redraft.error ?? publication.error;
  const { draft } = session;
  const rowGroups = listRowGroups(draft);
  const rows = listReviewRows(session);
  const missingWines = listMissingWines(session, rows);
  const questions = listSharedQuestions(rows);
  const removedCount = missingWines.filter(({ isKept }) => !isKept).length;
  const changeCount =
    removedCount + rows.filter((row) => row.isIncluded && getRowStatus(row) !== "unchanged").length;

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if (item.type === "missingWine")
      return <MissingWineRow venueId={venueId} {...item.missingWine} />;
    if (item.type === "row") {
      const onLink = draft.storedWines.length > 0 ? (): void => setLinkedRow(item.row) : undefined;
      return (
        <DraftRowCard
          venueId={venueId}
          row={item.row}
          onEdit={() => setEditedRow(item.row)}
          onLink={onLink}
        />
      );
    }
    const areAllRemoved = removedCount === missingWines.length;
    return (
      <Section
        title={`${t(`wineImport.group.${item.group}.title`)} (${item.count})`}
        description={t(`wineImport.group.${item.group}.hint`)}
      >
        {item.group === "missing" && item.count > 1 && (
          <ActionButton
            mode="tonal"
            label={t(areAllRemoved ? "wineImport.missing.keepAll" : "wineImport.missing.removeAll")}
            onPress={() =>
              setWinesKept(
                venueId,
                missingWines.map(({ wine }) => wine.id),
                areAllRemoved,
              )
            }
          />
        )}
      </Section>
    );
  }

  return (
    <>
      <CardList
        ref={listRef}
        data={listReviewItems(rows, rowGroups, missingWines)}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {draft.columns.length > 0 && <ColumnsRow columns={draft.columns} redraft={redraft} />}
            {questions[0] && (
              <QuestionCard
                venueId={venueId}
                question={questions[0]}
                questionCount={questions.length}
                onEdit={setEditedRow}
                onLink={setLinkedRow}
              />
            )}
          </>
        }
      />
      <ScreenFooter>
        {error && <Notice tone="negative" message={translateFileError(error, t)} />}
        {questions.length > 0 ? (
          <ActionButton
            mode="tonal"
            icon="chevron-up"
            label={t("wineImport.review.showQuestion")}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        ) : (
          <WriteButton
            label={
              changeCount > 0
                ? t("wineImport.review.publish", { count: changeCount })
                : t("wineImport.review.confirmUnchanged")
            }
            isPending={publication.isPending}
            disabled={redraft.isPending}
            onPress={() => publication.mutate(session)}
          />
        )}
      </ScreenFooter>
      {editedRow && (
        <DraftRowSheet
          venueId={venueId}
          row={editedRow}
          onDismiss={() => setEditedRow(undefined)}
        />
      )}
      {linkedRow && (
        <LinkSheet
          venueId={venueId}
          row={linkedRow}
          rows={rows}
          storedWines={draft.storedWines}
          onDismiss={() => setLinkedRow(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.sm } });
