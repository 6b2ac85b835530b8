import { LIMITS } from "@decivino/validators";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useImportDiscard } from "@/hooks/wine-import/use-import-discard";
import { showToast } from "@/stores/toast-store";
import {
  getImportSession,
  restoreImportSessions,
  useWineImportStore,
} from "@/stores/wine-import-store";

const DROP_PATH_PATTERN = /^\/operator\/([^/]+)(\/wines(\/import)?)?$/;

type MenuDropZoneProps = { disabled: boolean };

/** Imports a file that is dropped on a venue's overview, wine list or import screen. */
export function MenuDropZone({ disabled }: MenuDropZoneProps): ReactElement | null {
  const { t } = useTranslation();
  const pathname = usePathname();
  const venueId = disabled ? undefined : DROP_PATH_PATTERN.exec(pathname)?.[1];
  const requestDiscard = useImportDiscard();
  const [isDragging, setIsDragging] = useState(false);

  const importFile = useEffectEvent(async (file: File) => {
    if (!venueId) return;
    // One byte over the limit is enough for the import screen to refuse the file.
    const bytes = new Uint8Array(await file.slice(0, LIMITS.menuBytes + 1).arrayBuffer());
    const importPath = `/operator/${venueId}/wines/import`;
    const startImport = (): void => {
      useWineImportStore.setState({ pendingFile: { name: file.name, bytes } });
      if (pathname !== importPath) router.push(importPath);
    };

    await restoreImportSessions();
    if (getImportSession(venueId)?.draft.rows.length) requestDiscard(venueId, startImport);
    else startImport();
  });

  const handleDrag = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes("Files")) return;
    // By default the browser would replace the console with the file.
    event.preventDefault();
    event.dataTransfer.dropEffect = venueId ? "copy" : "none";
    setIsDragging(event.type === "dragover" && venueId !== undefined);
    const [file] = event.dataTransfer.files;
    if (event.type === "drop" && file)
      importFile(file).catch(() => showToast(t("browser.fileDrop.unreadable")));
  });

  useEffect(() => {
    const subscription = new AbortController();
    for (const type of ["dragover", "drop"] as const)
      addEventListener(type, (event) => handleDrag(event), { signal: subscription.signal });
    return () => subscription.abort();
  }, []);

  if (!isDragging) return null;
  return (
    <div className="layer drop-zone" onDragLeave={() => setIsDragging(false)}>
      <StatusMessage
        icon="file-table-outline"
        title={t("browser.fileDrop.title")}
        message={t("browser.fileDrop.message")}
      />
    </div>
  );
}
