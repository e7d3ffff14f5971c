import type { Article } from "../domain/article";

export const PRIVACY_ARTICLE: Article = {
  slug: "privacy",
  title: "Privacy",
  summary: "What stays on this device",
  keywords: ["data", "patient", "offline", "backup", "anonymous"],
  illustration: "privacy",
  sections: [
    {
      heading: "Lamina collects no data",
      text: "There is no account, no analytics and no network connection. Scans and proposals are processed on this device.",
    },
    {
      heading: "Patient identity is not stored",
      text: "The name, ID and birth date are read from the original files when you open a scan or ask for them, and are then forgotten. Anything you type into a label or note is stored as you typed it.",
    },
    {
      heading: "What is stored",
      text: "A copy of each scan with its date and DICOM identifiers, your saved states, your recent exports and your settings. A scan can still identify a person, so protect this device with a passcode.",
    },
    {
      heading: "Backups and search",
      text: "Studies are left out of cloud backups, device transfer and system search. Only these help articles can be found by search or the assistant.",
    },
    {
      heading: "What leaves this device",
      text: "Only what you share or save yourself. A feedback draft holds your text and the app and system versions, and you send it.",
    },
  ],
};
