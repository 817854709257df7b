import { startTransition, useEffect, useState, type ReactNode } from "react";

/** For what starts out of sight. It is mounted after the rest has been drawn, in slices that let touches through. */
export function Deferred({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDue(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue ? children : null;
}
