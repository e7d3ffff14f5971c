import type { ReactElement } from "react";
import { Columns } from "@/components/columns";
import { Page } from "@/components/page";
import { TabHeader } from "@/components/page-header";
import { ColorPresetGroup } from "../components/color-preset-group";
import { MemoryGroup } from "../components/memory-group";
import { PrecisionGroup } from "../components/precision-group";
import { StorageGroup } from "../components/storage-group";

export function SettingsScreen(): ReactElement {
  return (
    <Page isWide>
      <TabHeader title="Settings" />
      <Columns
        left={
          <>
            <ColorPresetGroup />
            <PrecisionGroup />
          </>
        }
        right={
          <>
            <MemoryGroup />
            <StorageGroup />
          </>
        }
      />
    </Page>
  );
}
