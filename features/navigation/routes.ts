import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { CommonActions } from "@react-navigation/native";

import type { DrawKind } from "@/core/outcome";

/** The forms that can take their names from a saved list. */
export type ListTaker = "Names" | "Teams";

export type FormParams = { notice?: string } | undefined;

export const CLEAR_NOTICE = CommonActions.setParams({ notice: undefined });

export type Routes = {
  Numbers: FormParams;
  Names: FormParams;
  Teams: FormParams;
  Dice: FormParams;
  History: undefined;
  Result: { id: string };
  DrawDetail: { id: string };
  Settings: undefined;
  Lists: { pickFor?: ListTaker };
  ListEditor: undefined;
};

export const FORM_OF_KIND = {
  number: "Numbers",
  name: "Names",
  team: "Teams",
  dice: "Dice",
} as const satisfies Record<DrawKind, keyof Routes>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation merges it
    interface RootParamList extends Routes {}
  }
}

export type ScreenProps<R extends keyof Routes> = BottomTabScreenProps<Routes, R>;
