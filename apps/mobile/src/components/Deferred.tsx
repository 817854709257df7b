import { startTransition, useEffect, useState, type ReactNode } from "react";

interface Props {
  /** How much longer the rest needs, once it has been drawn. */
  delayMs?: () => number;
  children: ReactNode;
}

/** For what starts out of sight. It is mounted after the rest has been drawn, in slices that let touches through. */
export function Deferred({ delayMs, children }: Props) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const mount = () => startTransition(() => setDue(true));
    const frame = requestAnimationFrame(() => {
      if (delayMs) timer = setTimeout(mount, delayMs());
      else mount();
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [delayMs]);
  return isDue ? children : null;
}
