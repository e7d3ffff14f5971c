import type { ReactElement } from "react";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import type { RootScreenProps } from "@/components/use-app-navigation";
import catalog from "../data/licenses.json";

/** License files are wrapped at 80 columns, which a phone would wrap a second time. */
function joinWrappedLines(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

export function LicenseScreen({ navigation, route }: RootScreenProps<"License">): ReactElement {
  const entry = catalog.sections
    .flatMap(({ data }) => data)
    .find(({ name }) => name === route.params.name);
  if (!entry) throw new Error(`No license entry has name "${route.params.name}"`);
  return (
    <Page header={<StackHeader title="License" onLeave={navigation.goBack} />}>
      <AppText role="heading" variant="title">
        {entry.name}
      </AppText>
      <AppText color="textSecondary">{`${entry.credit} · ${entry.license}`}</AppText>
      <Card>
        <AppText variant="caption" selectable>
          {joinWrappedLines(catalog.texts[entry.textIndex])}
        </AppText>
      </Card>
    </Page>
  );
}
