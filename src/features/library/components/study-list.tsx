import FolderOpen from "lucide-react-native/icons/folder-open";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { pageContentStyle, widePageContentStyle } from "@/components/page";
import { TabHeader } from "@/components/page-header";
import { SearchField } from "@/components/search-field";
import { formatByteCount, formatCount } from "@/core/format/quantities";
import type { StudyListing } from "@/core/study/library/study-repository";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { searchStudies } from "../domain/study-text";
import { StudyCard, type StudyHandlers } from "./study-card";
import { UnreadableStudyCard } from "./unreadable-study-card";

interface StudyListProps extends StudyHandlers {
  readonly listing: StudyListing;
  readonly storedByteCount: number | null;
  readonly onOpenSource: () => void;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

export function StudyList({
  listing: { studies, unreadableStudies },
  storedByteCount,
  onOpenSource,
  onOpen,
  onAction,
}: StudyListProps): ReactElement {
  const { hasTwoColumns } = useWindowLayout();
  const [query, setQuery] = useState("");
  const entries = useMemo(
    () => (query === "" ? [...studies, ...unreadableStudies] : searchStudies(studies, query)),
    [studies, unreadableStudies, query],
  );
  const countText = formatCount(studies.length + unreadableStudies.length, "study", "studies");
  const storageText = storedByteCount
    ? ` · ${formatByteCount(storedByteCount)} on this device`
    : "";
  return (
    <FlatList
      data={entries}
      renderItem={({ item }) =>
        "reason" in item ? (
          <UnreadableStudyCard study={item} onAction={onAction} />
        ) : (
          <StudyCard study={item} onOpen={onOpen} onAction={onAction} />
        )
      }
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        hasTwoColumns ? widePageContentStyle : pageContentStyle,
        styles.content,
      ]}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={styles.header}>
          <TabHeader
            title="Library"
            subtitle={countText + storageText}
            trailing={
              <Button label="Open" icon={FolderOpen} size="medium" onPress={onOpenSource} />
            }
          />
          <SearchField label="Search studies" query={query} onChange={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No matching studies"
          message="Search by a study’s name or scan date. Patient names aren’t stored, so they can’t be searched."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // A virtualized list does not count `gap` in its row offsets, so rows use a separator.
  content: { gap: 0 },
  separator: { height: SPACING.md },
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
});
