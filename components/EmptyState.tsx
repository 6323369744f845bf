import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";

type Props = {
  icon: IconName;
  title: string;
  text: string;
  isError?: boolean;
  children?: ReactNode;
};

/** Says why there is nothing to show. Its children are the ways on. */
export function EmptyState({ icon, title, text, isError, children }: Props): ReactElement {
  return (
    <View style={styles.middle}>
      <Icon name={icon} tone="accentText" size={44} />
      <AppText role="heading" variant="heading" style={layout.centredText}>
        {title}
      </AppText>
      <AppText
        testID={isError ? "error" : undefined}
        tone="secondaryText"
        style={layout.centredText}
      >
        {text}
      </AppText>
      <View style={[layout.wrappingRow, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  actions: { justifyContent: "center", marginTop: SPACE.sm },
});
