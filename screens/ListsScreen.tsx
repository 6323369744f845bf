import type { ReactElement } from "react";

import { Shelf } from "@/features/lists/Shelf";
import { Page } from "@/features/navigation/Page";
import type { ScreenProps } from "@/features/navigation/routes";

export function ListsScreen({ route }: ScreenProps<"Lists">): ReactElement {
  return (
    <Page title="Lists">
      <Shelf pickFor={route.params.pickFor} />
    </Page>
  );
}
