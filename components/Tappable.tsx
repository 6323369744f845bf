import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { TOUCH } from "@/theme/tokens";
import { makeStyles } from "@/theme/usePalette";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle>; isSelected?: boolean };

/** A thumb-sized target. Its pressed and selected grounds are surfaces that the targets cover. */
export function Tappable({ style, isSelected = false, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const pressedStyle = isSelected ? styles.selectedPressed : styles.pressed;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        isSelected && styles.selected,
        pressed && pressedStyle,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { backgroundColor: palette.pressed },
  selected: { backgroundColor: palette.wash, borderColor: palette.accentMark },
  selectedPressed: { backgroundColor: palette.washPressed },
}));
