import { Fragment, useCallback, type ReactElement } from "react";

import { LoadFailure } from "@/components/LoadFailure";
import { useLoad } from "@/components/useLoad";
import type { Draw } from "@/core/draw";
import { openDraw, useHistory } from "@/data/stores/history";

type Props = { id: string; children: (draw: Draw) => ReactElement };

/** Renders a saved draw once it is read, and afresh for each new id. */
export function WithDraw({ id, children }: Props): ReactElement | null {
  const draw = useHistory(({ current }) => (current?.id === id ? current : null));
  const failure = useLoad(useCallback(() => openDraw(id), [id]));
  if (draw) return <Fragment key={id}>{children(draw)}</Fragment>;
  return failure && <LoadFailure title="Could not open the draw" {...failure} />;
}
