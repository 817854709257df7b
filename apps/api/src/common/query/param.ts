import { applyDecorators } from "@nestjs/common";
import { ApiProperty, type ApiPropertyOptions } from "@nestjs/swagger";
import { Transform } from "class-transformer";
import { ValidateBy } from "class-validator";

/** Why a value was refused, worded to follow the parameter's name. */
export class Refusal {
  constructor(readonly reason: string) {}
}

export interface ParamOptions {
  required?: boolean;
  description?: string;
}

/** Declares a parameter once, for parsing, validation and OpenAPI. An empty value counts as absent. */
export function ParsedParam(
  parse: (text: string) => unknown,
  schema: ApiPropertyOptions,
  { required = false, description }: ParamOptions = {},
): PropertyDecorator {
  return applyDecorators(
    ApiProperty({
      ...schema,
      required,
      description: description ?? schema.description,
    } as ApiPropertyOptions),
    Transform(({ obj, key }) => {
      const text = (obj as Record<string, unknown>)[key];
      if (text === undefined || text === "") return undefined;
      if (typeof text !== "string") return new Refusal("must be given once");
      return text.includes("\0")
        ? new Refusal("must not hold a NUL character")
        : parse(text);
    }),
    ValidateBy({
      name: "parsed",
      validator: {
        validate: (value: unknown) =>
          value === undefined ? !required : !(value instanceof Refusal),
        defaultMessage: (failure) =>
          `$property ${failure?.value instanceof Refusal ? failure.value.reason : "is required"}`,
      },
    }),
  );
}
