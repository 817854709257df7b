import { XMLParser } from "fast-xml-parser";
import { FileError } from "../errors.js";

export type ReplyItem = Partial<Record<string, unknown>>;

export interface ApiReply {
  items: ReplyItem[];
  page: number;
  pageSize: number;
  /** Of all pages together. Null where a program that saved the reply left it out. */
  total: number | null;
}

export type RefusalCause = "key" | "quota" | "outage" | "request";

const REFUSALS: Record<number, [RefusalCause, string]> = {
  10: ["request", "a parameter is wrong"],
  11: ["request", "a parameter is missing"],
  12: ["request", "the service does not exist or has moved"],
  20: ["key", "the key is not approved for this service"],
  21: ["key", "the key is suspended"],
  22: ["quota", "the daily quota is spent"],
  30: ["key", "the key is not registered"],
  31: ["key", "the key has expired"],
  32: ["key", "the caller's IP address is not registered"],
};
const NO_DATA = 3;

/** The ministry answered with an error instead of deals. */
export class Refusal extends FileError {
  readonly reason: RefusalCause;

  constructor(code: string) {
    const [reason, meaning] = REFUSALS[Number(code)] ?? [
      "outage",
      "the service failed",
    ];
    super(
      `it is the API's error reply ${/^\d{1,3}$/.test(code) ? code : "of no known code"}: ${meaning}`,
    );
    this.reason = reason;
  }
}

const parser = new XMLParser({
  parseTagValue: false,
  htmlEntities: true,
  ignoreDeclaration: true,
  jPath: false,
});

function childOf(node: unknown, name: string): ReplyItem {
  const child = (node as ReplyItem)[name];
  return typeof child === "object" && child !== null ? child : {};
}

export function textOf(node: ReplyItem, tag: string): string {
  const value = node[tag];
  return typeof value === "string" ? value : "";
}

function countOf(node: ReplyItem, tag: string): number | null {
  return /^\d{1,9}$/.test(textOf(node, tag)) ? Number(node[tag]) : null;
}

/** Throws a Refusal for an error reply, and a FileError for anything else that is not a whole reply. */
export function parseReply(xml: string): ApiReply {
  if (/<html[\s>]/i.test(xml.slice(0, 1000)))
    throw new FileError("it is a web page, not an API reply");
  if (/<!(DOCTYPE|ENTITY)/i.test(xml))
    throw new FileError("it declares a document type, which no API reply does");
  if (!/<\/(response|OpenAPI_ServiceResponse)>$/.test(xml.trimEnd().slice(-40)))
    throw new FileError("the reply is cut off before its end");

  const document: unknown = parser.parse(xml);
  const gateway = childOf(
    childOf(document, "OpenAPI_ServiceResponse"),
    "cmmMsgHeader",
  );
  const response = childOf(document, "response");
  if (Array.isArray(response))
    throw new FileError(
      "it holds several replies; save each as a file of its own",
    );
  const code =
    textOf(gateway, "returnReasonCode") ||
    textOf(childOf(response, "header"), "resultCode");
  if (code === "") throw new FileError("the reply has no result code");
  if (Number(code) === NO_DATA)
    return { items: [], page: 1, pageSize: 0, total: 0 };
  if (Number(code) !== 0) throw new Refusal(code);

  const body = childOf(response, "body");
  const items = [childOf(body, "items").item ?? []]
    .flat()
    .map((item) => childOf({ item }, "item"));
  return {
    items,
    page: countOf(body, "pageNo") ?? 1,
    pageSize: countOf(body, "numOfRows") ?? items.length,
    total: countOf(body, "totalCount"),
  };
}
