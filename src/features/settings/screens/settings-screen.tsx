import type { ReactElement } from "react";
import { Page } from "@/components/page";
import { TabHeader } from "@/components/page-header";
import { ColorPresetGroup } from "../components/color-preset-group";
import { MemoryGroup } from "../components/memory-group";
import { PrecisionGroup } from "../components/precision-group";
import { StorageGroup } from "../components/storage-group";

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <TabHeader title="Settings" />
      <ColorPresetGroup />
      <PrecisionGroup />
      <MemoryGroup />
      <StorageGroup />
    </Page>
  );
}
