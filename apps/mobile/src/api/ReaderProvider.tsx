import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useParts } from "../parts";
import { createReader, type Reader } from "./reader";

const ReaderContext = createContext<Reader | null>(null);

export function ReaderProvider({ children }: { children: ReactNode }) {
  const { backend, cacheBytes } = useParts();
  const [reader] = useState(() => createReader(backend, cacheBytes));
  useEffect(() => reader.connection.watch(), [reader]);
  return (
    <ReaderContext value={reader}>
      <QueryClientProvider client={reader.queryClient}>
        {children}
      </QueryClientProvider>
    </ReaderContext>
  );
}

export function useReader(): Reader {
  const reader = use(ReaderContext);
  if (!reader) throw new Error("useReader needs a ReaderProvider above it");
  return reader;
}

/** True while the server does not answer. */
export function useIsOffline(): boolean {
  return useStore(useReader().connection.store, (state) => state.isOffline);
}
