import { useEffect, useState, type ComponentType } from "react";
import { StyleSheet } from "react-native";
import { ErrorState, Page, Spinner } from "@/components/ui";
import { useOnline } from "@/hooks/connection";

const PRELOAD_AFTER_MS = 2000;

/**
 * A screen whose code the browser fetches later. Unlike `React.lazy`, it tries again after a
 * failure, and it fetches ahead of need so that the screen still opens if the network drops.
 */
export function lazyScreen<Name extends string, Props extends object>(
  name: Name,
  load: () => Promise<Record<Name, ComponentType<Props>>>,
) {
  let loaded: { Screen: ComponentType<Props> } | undefined;
  const fetchScreen = async () => (loaded ??= { Screen: (await load())[name] });
  setTimeout(() => fetchScreen().catch(() => undefined), PRELOAD_AFTER_MS);

  return function LazyScreen(props: Props) {
    const online = useOnline();
    const [code, setCode] = useState(loaded);
    const [error, setError] = useState<unknown>();

    useEffect(() => {
      fetchScreen().then(setCode, setError);
    }, [online]);

    if (code) return <code.Screen {...props} />;
    return (
      <Page>
        {error ? (
          <ErrorState error={error} onRetry={() => window.location.reload()} />
        ) : (
          <Spinner style={styles.spinner} />
        )}
      </Page>
    );
  };
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
