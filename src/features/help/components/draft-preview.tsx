import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { SPACING } from "@/theme/tokens";
import { FEEDBACK_ADDRESS, FEEDBACK_SUBJECT } from "../domain/feedback-draft";

export function DraftPreview({ body }: { readonly body: string }): ReactElement {
  return (
    <ListGroup
      title="The draft will hold"
      footnote="Nothing else is included: no studies, images or logs. You send it from your mail app."
    >
      <ListRow title="To" value={FEEDBACK_ADDRESS} />
      <ListRow title="Subject" value={FEEDBACK_SUBJECT} />
      <AppText style={styles.body}>{body.trimStart()}</AppText>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACING.md },
});
