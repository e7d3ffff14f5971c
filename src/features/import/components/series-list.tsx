import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import type { ReactElement } from "react";
import { SectionList, StyleSheet, View, type SectionListRenderItem } from "react-native";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { pageContentStyle } from "@/components/page";
import { SectionHeading } from "@/components/section-heading";
import type { SourceScan } from "@/core/dicom/scanning/scan-sources";
import { isVolume, type AcceptedSeries, type Series } from "@/core/dicom/scanning/series";
import { formatCount } from "@/core/format/quantities";
import { SPACING } from "@/theme/tokens";
import { getSeriesTitle, groupSeriesByPatient, type PatientSection } from "../domain/series-list";
import { PatientHeader } from "./patient-header";
import { RefusalCard } from "./refusal-card";
import { SeriesCard } from "./series-card";

interface SeriesListProps {
  readonly scan: SourceScan;
  readonly selectedSeries: AcceptedSeries | null;
  readonly onSelect: (series: AcceptedSeries) => void;
  readonly onShowHelp: () => void;
}

export function SeriesList({
  scan,
  selectedSeries,
  onSelect,
  onShowHelp,
}: SeriesListProps): ReactElement {
  const sections = groupSeriesByPatient(scan.series);
  const hasRefusal = scan.fileRefusals.length > 0 || scan.series.at(-1)?.outcome === "reject";

  const renderSeries: SectionListRenderItem<Series, PatientSection> = ({ item, index, section }) =>
    item.outcome === "accept" ? (
      <SeriesCard
        series={item}
        isRecommended={index === 0 && section.data.length > 1 && isVolume(item)}
        isSelected={item === selectedSeries}
        onSelect={() => onSelect(item)}
      />
    ) : (
      <View style={styles.stack}>
        {section.data[index - 1]?.outcome !== "reject" && (
          <SectionHeading title="Can’t be opened" />
        )}
        <RefusalCard subject={getSeriesTitle(item)} refusal={item.refusal} />
      </View>
    );

  return (
    <SectionList
      sections={sections}
      renderItem={renderSeries}
      renderSectionHeader={({ section }) => <PatientHeader patient={section.patient} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={[pageContentStyle, styles.stack]}
      ListHeaderComponent={
        <View style={styles.stack}>
          <AppText variant="caption" color="textSecondary">
            {`${formatCount(scan.series.length, "series", "series")} in ${formatCount(scan.fileCount, "file")}`}
          </AppText>
          {sections.length > 1 && (
            <Banner
              tone="warning"
              message={`These files hold ${sections.length} patients. Check the name, then choose a series.`}
            />
          )}
          {scan.fileRefusals.map((refusal, index) => (
            <RefusalCard key={index} subject="Some files were skipped" refusal={refusal} />
          ))}
        </View>
      }
      ListFooterComponent={
        <View>
          {hasRefusal && (
            <Button
              label="Help with import problems"
              variant="plain"
              size="medium"
              icon={CircleQuestionMark}
              onPress={onShowHelp}
            />
          )}
          <AppText variant="caption" color="textSecondary" align="center">
            Patient details are read from the files and never stored.
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.md } });
