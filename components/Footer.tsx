import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { SPACE } from "@/theme/tokens";
import { makeStyles } from "@/theme/usePalette";

import { layout } from "./layout";

/** Pinned under a screen's body, above the tabs or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layout.column, useStyles().footer]}>{children}</View>;
}

const useStyles = makeStyles((palette) => ({
  footer: {
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
}));
