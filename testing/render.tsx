import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import type { ComponentType, ReactNode } from "react";
import { AppFrame } from "@/components/ui/AppFrame";
import type { User } from "@/domain/wire/account";
import { links } from "@/navigation/links";
import { queryClient } from "@/services/queryClient";
import { useSession } from "@/stores/session";
import { fakeApi, type Replies } from "./fakeApi";
import { testUser } from "./people";

interface Options {
  params?: object;
  /** Changes to the signed-in surfer, whose id is "me". */
  user?: Partial<User>;
  api?: Replies;
}

const { Navigator, Screen } = createNativeStackNavigator();
const Blank = () => null;

export const Providers = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>
    <AppFrame>{children}</AppFrame>
  </QueryClientProvider>
);

/** Draws one screen on top of the tabs, in a stack where every other screen is blank. */
export function renderScreen<Props>(
  Subject: ComponentType<Props>,
  { params, user, api = {} }: Options = {},
) {
  fakeApi.reply(api);
  useSession.setState({ ready: true, token: "test-token", user: testUser(user) });
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: "Tabs" }, { name: "Subject", params }] };

  function Routes() {
    if (!useSession((session) => session.user)) return null;
    return (
      <Navigator>
        {Object.keys(links.config?.screens ?? {}).map((name) => (
          <Screen key={name} name={name} component={Blank} />
        ))}
        <Screen name="Subject" component={Subject as ComponentType} />
      </Navigator>
    );
  }

  render(
    <Providers>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <Routes />
      </NavigationContainer>
    </Providers>,
  );

  return {
    goBack: () => act(() => navigation.goBack()),
    /** The screen in front: "Subject" at first, and "Tabs" after going back. */
    currentRoute() {
      const route = navigation.getCurrentRoute();
      return { name: route?.name, params: route?.params };
    },
  };
}
