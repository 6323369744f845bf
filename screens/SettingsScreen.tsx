import type { ReactElement } from "react";

import { SettingsForm } from "@/features/settings/SettingsForm";
import { Page } from "@/features/navigation/Page";

export function SettingsScreen(): ReactElement {
  return (
    <Page title="Settings">
      <SettingsForm />
    </Page>
  );
}
