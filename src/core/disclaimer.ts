/** Shown on first launch, in About and on every report page. */
export const DISCLAIMER_TITLE = "Not validated for diagnosis";

export const DISCLAIMER_TEXT =
  "Proposals, enhancements and measurements need independent review. Gray values are not Hounsfield units.";
