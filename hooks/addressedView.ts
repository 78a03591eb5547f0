import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDebounced } from "./debounce";

type Routes = Record<string, { view?: string; q?: string } | undefined>;

/** Which of a screen's views is showing. It lives in the address, so a reload or a link keeps it. */
export function useAddressedView<View extends string>(views: readonly View[], usual: View) {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { params } = useRoute<RouteProp<Routes>>();
  const shown = views.find((view) => view === params?.view) ?? usual;
  const show = (view: View) => navigation.setParams({ view: view === usual ? undefined : view });
  return [shown, show] as const;
}

/** A search field's text. Once the typing has settled, it is in the address too. */
export function useAddressedSearch() {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const addressed = useRoute<RouteProp<Routes>>().params?.q ?? "";
  const [typed, setTyped] = useState(addressed);
  const settled = useDebounced(typed.trim());
  useEffect(() => {
    if (settled !== addressed) navigation.setParams({ q: settled || undefined });
  }, [navigation, settled, addressed]);
  return { typed, setTyped, settled };
}
