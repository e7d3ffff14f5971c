import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import Mail from "lucide-react-native/icons/mail";
import { useState, type ReactElement } from "react";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { DiscardTextDialog } from "@/components/discard-text-dialog";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import { useServices } from "@/components/services-context";
import { TextField } from "@/components/text-field";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { useJob } from "@/components/use-job";
import { DraftPreview } from "../components/draft-preview";
import { createFeedbackBody, createMailtoUrl, FEEDBACK_ADDRESS } from "../domain/feedback-draft";

const MAX_FEEDBACK_LENGTH = 2000;

export function FeedbackScreen({ navigation }: RootScreenProps<"Feedback">): ReactElement {
  const services = useServices();
  const job = useJob();
  const [text, setText] = useState("");
  const [deliveredText, setDeliveredText] = useState("");
  const [isCopyNoticeOpen, setIsCopyNoticeOpen] = useState(false);
  const [pendingLeaveAction, setPendingLeaveAction] = useState<NavigationAction | null>(null);
  const hasText = text.trim() !== "";
  const body = createFeedbackBody(text, services.device);
  usePreventRemove(hasText && text !== deliveredText, ({ data }) =>
    setPendingLeaveAction(data.action),
  );

  const openDraft = (): Promise<void> =>
    job.start(async () => {
      const hasMailApp = await services.openMailDraft(createMailtoUrl(body));
      if (!hasMailApp) await services.copyText(body);
      setIsCopyNoticeOpen(!hasMailApp);
      setDeliveredText(text);
    });

  return (
    <Page
      header={<StackHeader title="Feedback" onLeave={navigation.goBack} />}
      footer={
        <Button label="Open mail draft" icon={Mail} isDisabled={!hasText} onPress={openDraft} />
      }
    >
      <TextField
        label="Your feedback"
        placeholder="What happened, or what would help? Please leave out patient details."
        multiline
        maxLength={MAX_FEEDBACK_LENGTH}
        onChangeText={setText}
        errorMessage={
          job.state.status === "failed"
            ? "The draft couldn’t be opened. Your text is still here. Try again."
            : undefined
        }
      />
      <DraftPreview body={body} />
      {isCopyNoticeOpen && (
        <Dialog
          title="No mail app found"
          message="The draft was copied. Paste it into a message to:"
          closeLabel="OK"
          onClose={() => setIsCopyNoticeOpen(false)}
        >
          <AppText variant="heading" color="accent" selectable>
            {FEEDBACK_ADDRESS}
          </AppText>
        </Dialog>
      )}
      {pendingLeaveAction && (
        <DiscardTextDialog
          title="Discard your feedback?"
          onDiscard={() => navigation.dispatch(pendingLeaveAction)}
          onClose={() => setPendingLeaveAction(null)}
        />
      )}
    </Page>
  );
}
