declare module "fontnik" {
  export function range(
    options: { font: Buffer; start: number; end: number },
    done: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}
