import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { personalCache, publicCache } from "./api/caches";
import { GestureRoot } from "./components/GestureRoot";
import { useLaunch } from "./hooks/useLaunch";
import { Navigator } from "./navigation/Navigator";

export function App(): ReactElement {
  const ready = useLaunch();
  return (
    <GestureRoot>
      <SafeAreaProvider>
        {/* A cache follows focus and the connection only while it has a provider. */}
        <QueryClientProvider client={publicCache}>
          <QueryClientProvider client={personalCache}>
            {ready && <Navigator />}
          </QueryClientProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
