import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADIUS } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Tappable } from "./Tappable";

type Props = ComponentProps<typeof Tappable> & { icon: IconName; label: string };

export function IconAction({ icon, label, style, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} style={[styles.round, style]} {...rest}>
      <Icon name={icon} tone={rest.disabled ? "secondaryText" : "text"} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
