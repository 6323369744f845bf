import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { announce } from "@/platform/announce";
import { SPACE } from "@/theme/tokens";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { layout } from "./layout";

type Props = { text: string | null | undefined; kind?: "error" | "warning" };

/** An error or warning, which is also spoken. With no text it takes no room. */
export function Message({ text, kind = "error" }: Props): ReactElement | null {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);

  if (!text) return null;
  const isError = kind === "error";
  return (
    <View style={styles.line}>
      <Icon
        name={isError ? "alert-circle" : "alert"}
        tone={isError ? "error" : "accentText"}
        size={18}
      />
      <AppText testID={kind} variant="small" tone={isError ? "error" : "text"} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
