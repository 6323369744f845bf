import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/theme/tokens";

import { IconAction } from "./IconAction";
import { layout, useSurfaces } from "./layout";
import { Message } from "./Message";

/** Stands in a list for a record that cannot be read. Only the user deletes it. */
export function DamagedRow({
  noun,
  onDelete,
}: {
  noun: string;
  onDelete: () => void;
}): ReactElement {
  return (
    <View style={useSurfaces().item}>
      <View style={[layout.fill, styles.text]}>
        <Message kind="warning" text={`A saved ${noun} is damaged and cannot be opened.`} />
      </View>
      <IconAction
        icon="trash-can-outline"
        label={`Delete the damaged ${noun}`}
        onPress={onDelete}
        testID="delete-damaged"
      />
    </View>
  );
}

const styles = StyleSheet.create({ text: { padding: SPACE.md } });
