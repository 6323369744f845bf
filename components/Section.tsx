import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";
import { layout } from "./layout";

type Props = {
  label: string;
  aside?: ReactNode;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Small capitals over a control or a group of them. */
export function Section({ label, aside, children, style }: Props): ReactElement {
  return (
    <View style={[layout.tightStack, style]}>
      <View style={layout.row}>
        <AppText variant="caps" tone="secondaryText" style={layout.grow}>
          {label}
        </AppText>
        {aside}
      </View>
      {children}
    </View>
  );
}
