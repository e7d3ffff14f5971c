import { helpIndex } from "@test/native-library-fakes";
import { Linking } from "react-native";
import { createPhoneServices } from "../phone-services";

const services = createPhoneServices();

test("publishes only an article's public fields", async () => {
  const article = { slug: "measure", title: "Measure", summary: "Distances", keywords: ["ruler"] };
  const entry = { ...article, studyLabel: "Study 3" };

  await services.indexHelpArticles([entry]);

  expect(helpIndex.replaceArticles).toHaveBeenCalledWith([article]);
});

test("reports a device without a mail app", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("Unable to open URL"));

  expect(await services.openMailDraft("mailto:feedback@example.com")).toBe(false);
});
