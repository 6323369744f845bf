import type { ReactElement } from "react";

import { DiceTable } from "@/features/dice/DiceTable";
import { Page } from "@/features/navigation/Page";

export function DiceScreen(): ReactElement {
  return (
    <Page title="Dice">
      <DiceTable />
    </Page>
  );
}
