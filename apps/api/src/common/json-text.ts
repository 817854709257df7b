import { Header } from "@nestjs/common";

/** Marks a route that returns JSON already written as text, so that Node never parses it. */
export function SendsJsonText(): MethodDecorator {
  return Header("content-type", "application/json; charset=utf-8");
}
