import { startTransition, useEffect, useState, type ReactNode } from "react";

interface Props {
  /** How long the rest is left to itself. */
  delayMs?: number;
  children: ReactNode;
}

/** For what starts out of sight. It is mounted after the rest has been drawn, in slices that let touches through. */
export function Deferred({ delayMs = 0, children }: Props) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDue(true)), delayMs);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [delayMs]);
  return isDue ? children : null;
}
