import type { ReactElement } from "react";
import { View } from "react-native";

import { TOUCH } from "@/theme/tokens";
import { makeStyles } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { IconAction } from "./IconAction";

type Step = { label: string; testID: string; disabled?: boolean; onPress: () => void };

type Props = { value: string; down: Step; up: Step };

export function Stepper({ value, down, up }: Props): ReactElement {
  const styles = useStyles();
  const look = ({ disabled }: Step): object => (disabled ? styles.spent : styles.step);
  return (
    <View style={styles.row}>
      <IconAction icon="minus" style={look(down)} {...down} />
      <AppText variant="heading" aria-live="polite" style={styles.value}>
        {value}
      </AppText>
      <IconAction icon="plus" style={look(up)} {...up} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: TOUCH, textAlign: "center" },
  step: { borderWidth: 1, borderColor: palette.outline },
  spent: { borderWidth: 1, borderColor: palette.hairline },
}));
