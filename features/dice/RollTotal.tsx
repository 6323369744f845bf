import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, useFontScale } from "@/components/AppText";
import { layout, useSurfaces } from "@/components/layout";
import { arithmeticOf, totalOf, type OutcomeOf } from "@/core/describe";
import type { RolledDie } from "@/core/dice";
import { RADIUS, SPACE } from "@/theme/tokens";

const TOTAL_WIDTH = 84;

type Props = { roll: OutcomeOf<"dice">; isLarge?: boolean };

function Tile({ sides, value, isLarge }: RolledDie & { isLarge?: boolean }): ReactElement {
  return (
    <View accessible style={[useSurfaces().filled, isLarge ? styles.largeTile : styles.tile]}>
      <AppText variant="tab" tone="onFill">
        D{sides}
      </AppText>
      <AppText variant={isLarge ? "title" : "strong"} tone="onFill" testID="dice-face">
        {value}
      </AppText>
    </View>
  );
}

/** Each die as a flat tile, with the sum and the total. Large, it stands in for the 3D table. */
export function RollTotal({ roll, isLarge }: Props): ReactElement {
  const surfaces = useSurfaces();
  const fontScale = useFontScale();
  const tiles = (
    <View style={[styles.tiles, isLarge ? styles.largeTiles : layout.fill]}>
      {roll.result.map((die, index) => (
        <Tile key={index} isLarge={isLarge} {...die} />
      ))}
    </View>
  );
  return (
    <View style={isLarge ? [surfaces.card, styles.large] : styles.small}>
      <View accessible style={isLarge ? styles.largeTotal : { width: TOTAL_WIDTH * fontScale }}>
        <AppText variant="caps" tone="secondaryText">
          Total
        </AppText>
        <AppText variant={isLarge ? "hero" : "title"} tone="accentText" testID="dice-total">
          {totalOf(roll)}
        </AppText>
        <AppText variant="small" tone="secondaryText" testID="dice-sum">
          {arithmeticOf(roll)}
        </AppText>
      </View>
      {tiles}
    </View>
  );
}

const styles = StyleSheet.create({
  small: { ...layout.row, gap: SPACE.xs },
  large: { borderRadius: RADIUS.xl },

  largeTotal: { alignItems: "center" },
  tiles: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: 3 },
  largeTiles: { justifyContent: "center", gap: SPACE.xs },
  tile: { minWidth: 36, alignItems: "center", paddingVertical: 3, borderRadius: RADIUS.sm },
  largeTile: { minWidth: 64, alignItems: "center", padding: SPACE.xs, borderRadius: RADIUS.md },
});
