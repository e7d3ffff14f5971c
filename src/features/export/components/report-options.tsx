import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { RulerSlider } from "@/components/ruler-slider";
import { SegmentedControl } from "@/components/segmented-control";
import { TextField } from "@/components/text-field";
import { formatLengthMm } from "@/core/format/quantities";
import { ARCH_SETTING_RANGES } from "@/core/study/records/arch-view";
import type { ExportForm } from "../hooks/use-export-form";
import { OptionGroup } from "./option-group";

const SECTION_COUNT_RANGE = { minimum: 5, maximum: 60, step: 5 };
const SLIDER_PT_PER_STEP = 16;
const MAX_COMMENTS_LENGTH = 20_000;
const PAPER_OPTIONS = [
  { value: "A4", label: "A4" },
  { value: "Letter", label: "Letter" },
] as const;

export function ReportOptions({ request: { options }, changeOptions }: ExportForm): ReactElement {
  return (
    <>
      <OptionGroup title="Comments">
        <TextField
          label="Comments"
          isLabelHidden
          multiline
          maxLength={MAX_COMMENTS_LENGTH}
          placeholder="What should your colleague know?"
          value={options.comments}
          onChangeText={(comments) => changeOptions({ comments })}
        />
      </OptionGroup>
      {options.views.includes("sections") && (
        <ListGroup
          title="Sections at 1:1"
          footnote="The series is centered on the section shown in Arch."
        >
          <RulerSlider
            {...SECTION_COUNT_RANGE}
            ptPerStep={SLIDER_PT_PER_STEP}
            label="Count"
            value={options.sectionCount}
            valueText={`${options.sectionCount}`}
            onChange={(sectionCount) => changeOptions({ sectionCount })}
          />
          <RulerSlider
            {...ARCH_SETTING_RANGES.intervalMm}
            ptPerStep={SLIDER_PT_PER_STEP}
            label="Interval"
            value={options.sectionIntervalMm}
            valueText={formatLengthMm(options.sectionIntervalMm, 1)}
            onChange={(sectionIntervalMm) => changeOptions({ sectionIntervalMm })}
          />
        </ListGroup>
      )}
      <OptionGroup title="Paper">
        <SegmentedControl
          label="Paper size"
          options={PAPER_OPTIONS}
          value={options.paperSize}
          onChange={(paperSize) => changeOptions({ paperSize })}
        />
      </OptionGroup>
    </>
  );
}
