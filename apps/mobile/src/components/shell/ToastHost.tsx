import type { ReactElement } from "react";
import { useToastStore } from "@/stores/toast-store";
import { Toast } from "./Toast";

export function ToastHost(): ReactElement | null {
  const { toast, toastId } = useToastStore();
  // Portals stack in mount order, so a new key puts the toast above any open sheet.
  return toast && <Toast key={toastId} toastId={toastId} toast={toast} />;
}
