import type { ReactElement } from "react";
import { AppIdentity } from "@/components/app-identity";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import { useServices } from "@/components/services-context";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from "@/core/disclaimer";

export function AboutScreen({ navigation }: RootScreenProps<"About">): ReactElement {
  const { appVersion, osName, osVersion } = useServices().device;
  return (
    <Page header={<StackHeader title="About" onLeave={navigation.goBack} />}>
      <AppIdentity />
      <ListGroup>
        <ListRow title="Version" value={appVersion} />
        <ListRow title="System" value={`${osName} ${osVersion}`} />
      </ListGroup>
      <ListGroup>
        <ListRow title={DISCLAIMER_TITLE} subtitle={DISCLAIMER_TEXT} />
      </ListGroup>
    </Page>
  );
}
