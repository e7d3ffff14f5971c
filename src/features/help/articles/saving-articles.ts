import type { Article } from "../domain/article";

export const STATES_ARTICLE: Article = {
  slug: "save-your-work",
  title: "Save your work",
  summary: "States, state files and recovery",
  keywords: ["state", "restore", "recover", "backup", "unsaved"],
  illustration: "states",
  sections: [
    {
      heading: "Save a state",
      text: "Tap Save State in the header. A state holds your views, measurements, arches, traces and accepted segments. Update it later, or save several states of one study.",
    },
    {
      heading: "Restore it",
      text: "Tap a state on its study’s card in the Library, or in the Save State sheet. Its menu renames or deletes it.",
    },
    {
      heading: "Keep a copy or change devices",
      text: "Studies and states are not in device backups. From a state’s menu, share or save it as a file. On the other device, open the same scan, then choose Open a state file. A state opens only with the study it was made from.",
    },
    {
      heading: "If Lamina closes",
      text: "Lamina keeps a copy of unsaved work as you go, and offers it the next time you open that study.",
    },
  ],
};

export const EXPORT_ARTICLE: Article = {
  slug: "export",
  title: "Export and share",
  summary: "Images, videos, PDF reports and DICOM",
  keywords: ["report", "PDF", "PNG", "video", "MP4", "secondary capture", "print"],
  illustration: "export",
  sections: [
    {
      heading: "Export",
      steps: [
        "Tap Export in the header of any study screen.",
        "Choose the type, the views and the overlays, and check the preview.",
        "Tap Share or Save.",
      ],
    },
    {
      heading: "Choose a type",
      text: "Image is one view or a sheet of several. Video sweeps through slices or sections, or spins a 3D view. PDF is a report with your comments, the chosen views and every measurement, segment and tooth. DICOM is a capture of the views or an enhanced copy of the scan. STL is a 3D model.",
    },
    {
      heading: "Print at true size",
      text: "The sections in a PDF report are at 1:1, centered on the one shown in Arch. Print at 100%, and check the calibration bar with a ruler.",
    },
    {
      heading: "Patient identity",
      text: "Exports leave out the patient’s name, ID and birth date. For DICOM you can turn on Include patient details. Labels, notes and comments appear as you typed them.",
    },
  ],
};
