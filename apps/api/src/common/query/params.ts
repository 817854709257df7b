import {
  DONG_CODE_PATTERN,
  isoDate,
  LIMITS,
  PNU_PATTERN,
} from "@piljido/domain";
import { ParsedParam, Refusal, type ParamOptions } from "./param.js";
import { parseBbox, parseDecimal, parseList, parsePolygon } from "./parsers.js";

const MAX_INT4 = 2_147_483_647;

interface NumberOptions extends ParamOptions {
  min?: number;
  max?: number;
}

function RangeParam(
  type: "integer" | "number",
  { min = 0, max = MAX_INT4, ...options }: NumberOptions,
): PropertyDecorator {
  const isWhole = type === "integer";
  const refusal = new Refusal(
    `must be a ${isWhole ? "whole " : ""}number from ${min} to ${max}`,
  );
  const parse = (text: string) => {
    const value = parseDecimal(text);
    return value >= min && value <= max && (!isWhole || Number.isInteger(value))
      ? value
      : refusal;
  };
  return ParsedParam(parse, { type, minimum: min, maximum: max }, options);
}

export function NumberParam(options: NumberOptions = {}): PropertyDecorator {
  return RangeParam("number", options);
}

export function IntParam(options: NumberOptions = {}): PropertyDecorator {
  return RangeParam("integer", options);
}

export function YearParam(options?: ParamOptions): PropertyDecorator {
  return IntParam({ min: 1900, max: 2200, ...options });
}

export function ZoomParam(options?: ParamOptions): PropertyDecorator {
  return NumberParam({
    max: 24,
    description: "The map's zoom level.",
    ...options,
  });
}

export function BooleanParam(options?: ParamOptions): PropertyDecorator {
  const parse = (text: string) =>
    ["true", "false"].includes(text)
      ? text === "true"
      : new Refusal("must be true or false");
  return ParsedParam(parse, { type: Boolean }, options);
}

export function DateParam(options?: ParamOptions): PropertyDecorator {
  const parse = (text: string) => {
    const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text) ?? [];
    return (
      isoDate(Number(year), Number(month), Number(day)) ??
      new Refusal("must be a date, YYYY-MM-DD")
    );
  };
  return ParsedParam(parse, { type: String, format: "date" }, options);
}

export function TextParam(options?: ParamOptions): PropertyDecorator {
  const maxLength = LIMITS.queryLength;
  // Decomposed Hangul counts as the syllables that the user sees.
  const parse = (text: string) =>
    [...text.normalize()].length > maxLength
      ? new Refusal(`must be at most ${maxLength} characters`)
      : text;
  return ParsedParam(parse, { type: String, maxLength }, options);
}

function CodeParam(
  pattern: RegExp,
  name: string,
  options?: ParamOptions,
): PropertyDecorator {
  const parse = (text: string) =>
    pattern.test(text) ? text : new Refusal(`must be a ${name}`);
  return ParsedParam(
    parse,
    { type: String, pattern: pattern.source, description: `A ${name}.` },
    options,
  );
}

export function PnuParam(options?: ParamOptions): PropertyDecorator {
  return CodeParam(PNU_PATTERN, "19-digit parcel number", options);
}

export function DongParam(options?: ParamOptions): PropertyDecorator {
  return CodeParam(DONG_CODE_PATTERN, "10-digit legal dong code", options);
}

export function EnumParam(
  allowed: readonly string[],
  options?: ParamOptions,
): PropertyDecorator {
  const parse = (text: string) =>
    allowed.includes(text)
      ? text
      : new Refusal(`must be one of ${allowed.join(", ")}`);
  return ParsedParam(parse, { type: String, enum: [...allowed] }, options);
}

/** A comma-separated list. Without `allowed`, its items are free text. */
export function ListParam(
  allowed?: readonly string[],
  options?: ParamOptions,
): PropertyDecorator {
  const description =
    `Comma-separated${allowed ? `: ${allowed.join(", ")}` : ""}. ${options?.description ?? ""}`.trim();
  return ParsedParam(
    (text) => parseList(text, allowed),
    { type: String },
    { ...options, description },
  );
}

export function BboxParam({
  unlimited = false,
  ...options
}: ParamOptions & { unlimited?: boolean } = {}): PropertyDecorator {
  const description = `west,south,east,north in degrees${unlimited ? "" : `, at most ${LIMITS.bboxKm2} km²`}.`;
  return ParsedParam(
    (text) => parseBbox(text, unlimited ? Infinity : LIMITS.bboxKm2),
    { type: String, description, example: "127.02,37.51,127.03,37.52" },
    options,
  );
}

export function PolygonParam(options?: ParamOptions): PropertyDecorator {
  const description = `lng,lat;lng,lat;… with at most ${LIMITS.polygonVertices} vertices and ${LIMITS.polygonKm2} km².`;
  return ParsedParam(
    parsePolygon,
    {
      type: String,
      description,
      example: "127.02,37.51;127.03,37.51;127.03,37.52",
    },
    options,
  );
}
