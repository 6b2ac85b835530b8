import { useRef, useState, type ReactElement, type ReactNode } from "react";
import "./panel-drawer.css";

type PanelDrawerProps = { children: ReactNode };

/** Opens the panel from a handle that fits within the app's 16-point screen margin. */
export function PanelDrawer({ children }: PanelDrawerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openDrawer(): void {
    dialogRef.current?.showModal();
    setIsOpen(true);
  }

  return (
    <>
      <button
        className="panel-handle"
        title="Developer panel"
        aria-label="Developer panel"
        onClick={openDrawer}
      >
        DEV
      </button>
      <dialog
        ref={dialogRef}
        className="panel-drawer"
        aria-label="Preview tools"
        onClose={() => setIsOpen(false)}
      >
        <form method="dialog">
          <button className="panel-button">Return to the app</button>
        </form>
        {isOpen && children}
      </dialog>
    </>
  );
}
