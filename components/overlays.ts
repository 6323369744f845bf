import { useEffect } from "react";
import { Platform } from "react-native";
import { create } from "zustand";

/** How many dialogs and sheets are open. While any is, the screen behind takes no focus. */
export const useOverlayCount = create<number>(() => 0);

/** Counts the caller as open while it is mounted. In a browser, Escape closes it. */
export function useOverlay(onDismiss: () => void): void {
  useEffect(() => {
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    const onKey = ({ key }: KeyboardEvent): void => void (key === "Escape" && onDismiss());
    document.addEventListener("keyup", onKey);
    return () => document.removeEventListener("keyup", onKey);
  }, [onDismiss]);
}
