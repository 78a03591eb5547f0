import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from "@react-navigation/native";

type Routes = Record<string, { view?: string } | undefined>;

/** Which of a screen's views is showing. It lives in the address, so a reload or a link keeps it. */
export function useAddressedView<View extends string>(views: readonly View[], usual: View) {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { params } = useRoute<RouteProp<Routes>>();
  const shown = views.find((view) => view === params?.view) ?? usual;
  const show = (view: View) => navigation.setParams({ view: view === usual ? undefined : view });
  return [shown, show] as const;
}
