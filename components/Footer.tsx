import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

import { layout } from "./layout";

/** Pinned under a screen's body, above the tabs or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layout.column, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({ footer: { gap: SPACE.xs, paddingVertical: SPACE.sm } });
