import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { layout, useSurfaces } from "@/components/layout";
import { Scroller } from "@/components/Scroller";
import { Section } from "@/components/Section";
import { formatMomentWithZone } from "@/core/dates";
import { KIND_LABELS, rulesOf } from "@/core/describe";
import type { Draw } from "@/core/draw";
import { markRevealed } from "@/data/stores/history";

import { DrawTitle } from "../result/DrawTitle";
import { ResultActions } from "../result/ResultActions";
import { resultRows } from "../result/resultRows";

/** Shared text lists every exclusion. */
const MOST_EXCLUSIONS_SHOWN = 100;

/** A draw as proof: when it was made, by what rules, and all of its result. */
export function DrawRecord({ draw }: { draw: Draw }): ReactElement {
  const surfaces = useSurfaces();
  const [rows] = useState(() => resultRows(draw));

  useEffect(() => void markRevealed(draw.id), [draw.id]);

  return (
    <>
      <Scroller rowCount={rows.count} renderRow={rows.render}>
        <DrawTitle
          draw={draw}
          caption={`${KIND_LABELS[draw.kind]} · ${formatMomentWithZone(draw.createdAt)}`}
        />
        <Section label="Rules">
          <View style={[surfaces.card, layout.tightStack]} testID="history-rules">
            {rulesOf(draw, MOST_EXCLUSIONS_SHOWN).map(({ label, value }) => (
              <View key={label} accessible style={layout.columns}>
                <AppText tone="secondaryText">{label}</AppText>
                <AppText variant="strong" style={styles.value}>
                  {value}
                </AppText>
              </View>
            ))}
          </View>
        </Section>
        <AppText variant="caps" tone="secondaryText">
          Result
        </AppText>
      </Scroller>
      <ResultActions draw={draw} />
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, textAlign: "right" } });
