import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { Effect } from "./sound";

export async function vibrate(effect: Effect): Promise<void> {
  if (effect === "finish") return notificationAsync(NotificationFeedbackType.Success);
  return impactAsync(effect === "roll" ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Light);
}
