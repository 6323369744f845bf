import type { ReactElement } from "react";

import { ClearHistoryButton, HistoryList } from "@/features/history/HistoryList";
import { Page } from "@/features/navigation/Page";

export function HistoryScreen(): ReactElement {
  return (
    <Page title="History" action={<ClearHistoryButton />}>
      <HistoryList />
    </Page>
  );
}
