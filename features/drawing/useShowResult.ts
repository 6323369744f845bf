import { CommonActions, useNavigation } from "@react-navigation/native";

import type { Draw } from "@/core/draw";

export function useShowResult(): (draw: Draw) => void {
  const navigation = useNavigation();
  return ({ id }) => {
    // The new draw outdates whatever notice brought the user to this form.
    navigation.dispatch(CommonActions.setParams({ notice: undefined }));
    navigation.navigate("Result", { id });
  };
}
