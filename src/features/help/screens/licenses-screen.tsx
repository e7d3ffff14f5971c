import type { ReactElement } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Page, pageContentStyle } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import { SectionHeading } from "@/components/section-heading";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { SPACING } from "@/theme/tokens";
import { LicenseRow } from "../components/license-row";
import catalog from "../data/licenses.json";

export function LicensesScreen({ navigation }: RootScreenProps<"Licenses">): ReactElement {
  return (
    <Page
      isScrollable={false}
      header={<StackHeader title="Licenses" onLeave={navigation.goBack} />}
    >
      <SectionList
        sections={catalog.sections}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[pageContentStyle, styles.content]}
        ListHeaderComponent={
          <AppText color="textSecondary">
            Lamina’s models are its own, trained on the public data credited here. The app is built
            on open-source software.
          </AppText>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeading title={section.title} />
          </View>
        )}
        renderItem={({ item, index, section }) => (
          <LicenseRow
            entry={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onPress={() => navigation.navigate("License", { name: item.name })}
          />
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  sectionHeader: { paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
});
