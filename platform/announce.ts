import { AccessibilityInfo } from "react-native";

/** Has a screen reader say this, after whatever it is saying now. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
