import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";

interface MailComposerProps {
  readonly mailtoUrl: string;
  readonly onClose: () => void;
}

function MailComposer({ mailtoUrl, onClose }: MailComposerProps): ReactElement {
  const { pathname, searchParams } = new URL(mailtoUrl);
  return (
    <dialog aria-label="Mail draft" ref={(dialog) => dialog?.showModal()} onClose={onClose}>
      <h2>Mail draft</h2>
      <dl>
        <dt>To</dt>
        <dd>{decodeURIComponent(pathname)}</dd>
        <dt>Subject</dt>
        <dd>{searchParams.get("subject")}</dd>
        <dt>Message</dt>
        <dd>{searchParams.get("body")}</dd>
      </dl>
      <form method="dialog">
        <a href={mailtoUrl}>Open in mail app</a>
        <button>Close</button>
      </form>
    </dialog>
  );
}

/**
 * Stands in for the system's mail composer. A page cannot tell whether a mail app exists, so
 * `sessionStorage["mail-app"] = "none"` simulates a phone without one.
 */
export async function openMailDraft(mailtoUrl: string): Promise<boolean> {
  if (sessionStorage.getItem("mail-app") === "none") return false;
  const container = document.body.appendChild(document.createElement("div"));
  createRoot(container).render(
    <MailComposer mailtoUrl={mailtoUrl} onClose={() => container.remove()} />,
  );
  return true;
}
