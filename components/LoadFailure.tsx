import type { ReactElement } from "react";

import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";

type Props = { title: string; message: string; retry: () => void };

export function LoadFailure({ title, message, retry }: Props): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title={title} text={message} isError>
      <ActionButton label="Try again" onPress={retry} testID="retry" />
    </EmptyState>
  );
}
