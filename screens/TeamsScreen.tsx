import type { ReactElement } from "react";

import { TeamsForm } from "@/features/teams/TeamsForm";
import { Page } from "@/features/navigation/Page";

export function TeamsScreen(): ReactElement {
  return (
    <Page title="Teams">
      <TeamsForm />
    </Page>
  );
}
