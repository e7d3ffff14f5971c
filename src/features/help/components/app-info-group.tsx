import Info from "lucide-react-native/icons/info";
import Mail from "lucide-react-native/icons/mail";
import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { useAppNavigation } from "@/components/use-app-navigation";
import { PRIVACY_ARTICLE } from "../articles/privacy-article";

export function AppInfoGroup(): ReactElement {
  const navigation = useAppNavigation();
  return (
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
      <ListRow icon={Info} title="About" hasChevron onPress={() => navigation.navigate("About")} />
    </ListGroup>
  );
}
