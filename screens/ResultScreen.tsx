import type { ReactElement } from "react";

import { Page } from "@/features/navigation/Page";
import type { ScreenProps } from "@/features/navigation/routes";
import { Reveal } from "@/features/result/Reveal";
import { WithDraw } from "@/features/result/WithDraw";

export function ResultScreen({ route }: ScreenProps<"Result">): ReactElement {
  return (
    <Page title="Result">
      <WithDraw id={route.params.id}>{(draw) => <Reveal draw={draw} />}</WithDraw>
    </Page>
  );
}
