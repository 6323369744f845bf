import type { ReactElement } from "react";
import { View } from "react-native";

import { dismissFaults, useFaults } from "@/data/stores/faults";
import { SPACE } from "@/theme/tokens";
import { makeStyles } from "@/theme/usePalette";

import { IconAction } from "./IconAction";
import { layout, useSurfaces } from "./layout";
import { Message } from "./Message";

/** What has gone wrong out of sight. It stays above every screen until it is mended or dismissed. */
export function Faults(): ReactElement | null {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const faults = Array.from(new Set(Object.values(useFaults()).filter(Boolean)));
  if (faults.length === 0) return null;
  return (
    <View style={layout.column}>
      <View style={[surfaces.item, styles.box]}>
        <View style={[layout.fill, layout.tightStack]}>
          {faults.map((fault) => (
            <Message key={fault} text={fault} />
          ))}
        </View>
        <IconAction icon="close" label="Dismiss" onPress={dismissFaults} testID="dismiss-faults" />
      </View>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  box: {
    marginTop: SPACE.xs,
    marginBottom: 0,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.xs,
    borderColor: palette.error,
  },
}));
