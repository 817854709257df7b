/** Image pixels to a screen point. */
export const SPRITE_SCALE = 2;

/** A bubble before it is stretched around its text, in points. The margin holds its shadow. */
export const BUBBLE = {
  margin: 3,
  width: 32,
  height: 26,
  radius: 7,
  tailWidth: 8,
  tailHeight: 5,
};

export const BUBBLE_TONES = [
  "price",
  "fresh",
  "muted",
  "struck",
  "selection",
  "highlight",
] as const;
export type BubbleTone = (typeof BUBBLE_TONES)[number];

type Span = [from: number, to: number];

export interface StretchFrame {
  stretchX: Span[];
  stretchY: Span[];
  content: [left: number, top: number, right: number, bottom: number];
}

/** Stretches on both sides of the middle, which keeps the tail and the strike-through whole and centred. */
export function bubbleFrame(unitsPerPoint: number): StretchFrame {
  const { margin, width, height, radius, tailWidth } = BUBBLE;
  const at = (points: number) => (margin + points) * unitsPerPoint;
  const beside = (length: number, middle: number): Span[] => [
    [at(radius + 1), at((length - middle) / 2 - 1)],
    [at((length + middle) / 2 + 1), at(length - radius - 1)],
  ];
  return {
    stretchX: beside(width, tailWidth),
    stretchY: beside(height, 2),
    content: [at(0), at(0), at(width), at(height)],
  };
}
