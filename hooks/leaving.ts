import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";

/** Runs when another screen comes in front, which an open sheet or viewer would otherwise cover. */
export function useOnLeave(onLeave: () => void) {
  const navigation = useContext(NavigationContext);
  const leave = useEffectEvent(onLeave);
  useEffect(() => navigation?.addListener("blur", () => leave()), [navigation]);
}
