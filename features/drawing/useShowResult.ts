import { useNavigation } from "@react-navigation/native";

import type { Draw } from "@/core/draw";

export function useShowResult(): (draw: Draw) => void {
  const navigation = useNavigation();
  return ({ id }) => navigation.navigate("Result", { id });
}
