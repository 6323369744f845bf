import type { ReactElement } from "react";

import { IconAction } from "@/components/IconAction";
import { askToDeleteDraw } from "@/features/history/askToDeleteDraw";
import { DrawRecord } from "@/features/history/DrawRecord";
import { Page } from "@/features/navigation/Page";
import type { ScreenProps } from "@/features/navigation/routes";
import { WithDraw } from "@/features/result/WithDraw";

export function DrawDetailScreen({ route, navigation }: ScreenProps<"DrawDetail">): ReactElement {
  const { id } = route.params;
  const remove = (): Promise<void> => askToDeleteDraw(id, navigation.goBack);
  return (
    <Page
      title="Draw"
      action={
        <IconAction
          icon="trash-can-outline"
          label="Delete"
          onPress={remove}
          testID="history-delete"
        />
      }
    >
      <WithDraw id={id}>{(draw) => <DrawRecord draw={draw} />}</WithDraw>
    </Page>
  );
}
