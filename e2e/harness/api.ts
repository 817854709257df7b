import { inject } from "vitest";

/** The JSON of a successful request to the API under test. */
export async function getJson(path) {
  const reply = await fetch(inject("addresses").apiUrl + path);
  if (!reply.ok)
    throw new Error(`GET ${path}: ${reply.status} ${await reply.text()}`);
  return reply.json();
}

/** Every item of a paged list. */
export async function getAll(path) {
  const items = [];
  const firstPage = `${path}${path.includes("?") ? "&" : "?"}limit=200`;
  let cursor = null;
  do {
    const page = await getJson(
      cursor ? `${firstPage}&cursor=${encodeURIComponent(cursor)}` : firstPage,
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
