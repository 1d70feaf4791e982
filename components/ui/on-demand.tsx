import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

type Loaded<Props> = { Component?: ComponentType<Props>; error?: unknown };

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code is loaded when it is first shown. Unlike `React.lazy` it never suspends,
 * which spares each first visit the 300 ms for which React holds a fallback.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  whileLoading: (props: Props) => ReactNode = () => null,
): ComponentType<Props> {
  let ready: ComponentType<Props> | undefined;
  const loadOnce = async (): Promise<ComponentType<Props>> => (ready ??= await load());
  loaders.push(loadOnce);

  return function OnDemand(props: Props): ReactNode {
    const [{ Component, error }, setLoaded] = useState<Loaded<Props>>({ Component: ready });
    useEffect(() => {
      if (Component) return;
      loadOnce().then(
        (loaded) => setLoaded({ Component: loaded }),
        (failure: unknown) => setLoaded({ error: failure }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : whileLoading(props);
  };
}

/** Fetches every such component, so that a browser can show it at once, and offline. */
export async function preloadComponents(): Promise<void> {
  // A failure is shown later, if the user opens that screen and it fails again.
  for (const load of loaders) await load().catch(() => undefined);
}
