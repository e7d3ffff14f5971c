import UserRound from "lucide-react-native/icons/user-round";
import { useState, type ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { ProgressState } from "@/components/progress-state";
import { useServices } from "@/components/services-context";
import { useJob } from "@/components/use-job";
import { readStudySource } from "@/core/dicom/importing/study-source";
import { formatPatientName, type PatientDetails } from "@/core/dicom/scanning/patient-details";
import { formatDate } from "@/core/format/dates";
import type { Study } from "@/core/study/records/study";

interface PatientDetailsGroupProps {
  readonly study: Study;
  readonly onReselectSource: () => void;
}

const FOOTNOTE = "Read from the original files each time, and never stored.";
const ABSENT_VALUE = "Not recorded";

export function PatientDetailsGroup({
  study,
  onReselectSource,
}: PatientDetailsGroupProps): ReactElement {
  const services = useServices();
  const { state, start, cancel } = useJob();
  const [patient, setPatient] = useState<PatientDetails | null>(null);

  function readPatient(): void {
    void start(async (options) => {
      setPatient((await readStudySource(services, study, options)).patient);
    });
  }

  if (patient) {
    return (
      <ListGroup title="Patient" footnote={FOOTNOTE}>
        <ListRow title="Name" value={formatPatientName(patient.name) || ABSENT_VALUE} />
        <ListRow
          title="Birth date"
          value={patient.birthDate ? formatDate(patient.birthDate) : ABSENT_VALUE}
        />
        <ListRow title="Patient ID" value={patient.id || ABSENT_VALUE} />
      </ListGroup>
    );
  }
  if (state.status === "running") {
    return <ProgressState stage="Reading the source" fraction={state.fraction} onCancel={cancel} />;
  }
  if (state.status === "failed") {
    return (
      <>
        <Banner
          tone="warning"
          message="Patient details are only in the original files, which Lamina can’t reach. Your work on this study is safe."
        />
        <Button
          label="Reselect source"
          variant="secondary"
          size="medium"
          onPress={onReselectSource}
        />
      </>
    );
  }
  return (
    <ListGroup title="Patient" footnote={FOOTNOTE}>
      <ListRow icon={UserRound} title="Show patient details" onPress={readPatient} />
    </ListGroup>
  );
}
