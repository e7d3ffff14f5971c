import CirclePlay from "lucide-react-native/icons/circle-play";
import Info from "lucide-react-native/icons/info";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Mail from "lucide-react-native/icons/mail";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { Page } from "@/components/page";
import { TabHeader } from "@/components/page-header";
import { useSettingsStore } from "@/components/settings-context";
import { useShowToast } from "@/components/toast";
import { useAppNavigation } from "@/components/use-app-navigation";
import { PRIVACY_ARTICLE } from "../articles/privacy-article";
import { ArticleBrowser } from "../components/article-browser";

export function HelpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const settingsStore = useSettingsStore();
  const showToast = useShowToast();

  const replayTips = (): void => {
    settingsStore.setState({ areTipsEnabled: true, seenTipIds: [] });
    showToast({ tone: "success", message: "Tips will show the next time you open a study." });
  };

  return (
    <Page>
      <TabHeader title="Help" />
      <ArticleBrowser>
        <ListGroup title="Learn again">
          <ListRow
            icon={CirclePlay}
            title="Replay the tutorial"
            hasChevron
            onPress={() => navigation.navigate("Tutorial")}
          />
          <ListRow icon={Lightbulb} title="Show tips again" onPress={replayTips} />
        </ListGroup>
        <ListGroup title="Lamina">
          <ListRow
            icon={Mail}
            title="Feedback"
            hasChevron
            onPress={() => navigation.navigate("Feedback")}
          />
          <ListRow
            icon={ShieldCheck}
            title="Privacy"
            hasChevron
            onPress={() => navigation.navigate("Article", { slug: PRIVACY_ARTICLE.slug })}
          />
          <ListRow
            icon={ScrollText}
            title="Licenses"
            hasChevron
            onPress={() => navigation.navigate("Licenses")}
          />
          <ListRow
            icon={Info}
            title="About"
            hasChevron
            onPress={() => navigation.navigate("About")}
          />
        </ListGroup>
      </ArticleBrowser>
    </Page>
  );
}
