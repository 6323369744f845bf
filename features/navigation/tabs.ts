import type { IconName } from "@/components/Icon";

export const TAB_ICONS = {
  Numbers: "pound",
  Names: "account-star",
  Teams: "account-group",
  Dice: "dice-5",
  History: "history",
} as const satisfies Record<string, IconName>;

export type Tab = keyof typeof TAB_ICONS;
