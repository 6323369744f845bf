import { Platform } from "react-native";

const LONG = 4000;

/**
 * A browser lays out a paste before the app hears of it, which takes seconds for 20,000 lines.
 * This hands a long one to the app first.
 */
export function speedUpLongPastes(): void {
  if (Platform.OS !== "web") return;
  document.addEventListener("beforeinput", (event) => {
    const { target: field, data } = event;
    if (!(field instanceof HTMLTextAreaElement) || !data || data.length < LONG) return;
    event.preventDefault();
    field.setRangeText(data, field.selectionStart, field.selectionEnd, "end");
    field.dispatchEvent(new Event("input", { bubbles: true }));
  });
}
