import type { ReactElement } from "react";

import { NamesForm } from "@/features/names/NamesForm";
import { Page } from "@/features/navigation/Page";

export function NamesScreen(): ReactElement {
  return (
    <Page title="Names">
      <NamesForm />
    </Page>
  );
}
