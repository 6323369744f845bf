import type { ReactElement } from "react";

import { DiscardEditButton, ListEditor } from "@/features/lists/ListEditor";
import { Page } from "@/features/navigation/Page";

export function ListEditorScreen(): ReactElement {
  return (
    <Page title="Edit list" action={<DiscardEditButton />}>
      <ListEditor />
    </Page>
  );
}
