import type { ReactElement } from "react";
import { View } from "react-native";
import { Snackbar } from "react-native-paper";
import { create } from "zustand";

import { dismissFaults, useFaults } from "@/data/stores/faults";
import { announce } from "@/platform/announce";
import { RADIUS, SPACE } from "@/theme/tokens";
import { makeStyles } from "@/theme/usePalette";

import { IconAction } from "./IconAction";
import { layout, useSurfaces } from "./layout";
import { Message } from "./Message";

const NOTICE_MS = 4000;

const useNotice = create<{ text: string | null }>(() => ({ text: null }));

const hideNotice = (): void => useNotice.setState({ text: null });

/** Says for a moment that something has happened. */
export function showNotice(text: string): void {
  useNotice.setState({ text });
  announce(text);
}

/** Faults, which stay until dismissed, and the passing notice. They push content down, never cover it. */
export function Notices(): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaces();
  const notice = useNotice((state) => state.text);
  const faults = Array.from(new Set(Object.values(useFaults()).filter(Boolean)));
  return (
    <View style={layout.column}>
      {faults.length > 0 && (
        <View style={[surfaces.item, styles.faults]}>
          <View style={[layout.fill, layout.tightStack]}>
            {faults.map((fault) => (
              <Message key={fault} text={fault} />
            ))}
          </View>
          <IconAction
            icon="close"
            label="Dismiss"
            onPress={dismissFaults}
            testID="dismiss-faults"
          />
        </View>
      )}
      {notice !== null && (
        <Snackbar
          key={notice}
          visible
          duration={NOTICE_MS}
          onDismiss={hideNotice}
          action={{ label: "OK", rippleColor: "transparent" }}
          wrapperStyle={styles.noticeSlot}
          style={styles.notice}
          testID="notice"
        >
          {notice}
        </Snackbar>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  faults: { paddingLeft: SPACE.md, paddingVertical: SPACE.xs, borderColor: palette.error },
  noticeSlot: { position: "relative", paddingBottom: SPACE.xs, paddingHorizontal: 0 },
  notice: { margin: 0, borderRadius: RADIUS.md },
}));
