import type { ReactElement } from "react";

import { NumbersForm } from "@/features/numbers/NumbersForm";
import { Page } from "@/features/navigation/Page";

export function NumbersScreen(): ReactElement {
  return (
    <Page title="Numbers">
      <NumbersForm />
    </Page>
  );
}
