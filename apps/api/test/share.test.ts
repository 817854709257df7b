import { createHash } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi, type TestApi } from "./harness.js";
import { dealRow, parcelRow, pnuOf, REGION, zoneRow } from "./rows.js";

const PNU = pnuOf(37);
let api: TestApi;

beforeAll(async () => {
  api = await startTestApi({ publicUrl: "https://piljido.example" });
  await api.insert("region", REGION);
  await api.insert("parcel", parcelRow(PNU));
  await api.insert(
    "deal",
    dealRow(PNU, { price_won: 330_580_000 }),
    dealRow(PNU, { is_canceled: true }),
  );
  await api.insert("zone", zoneRow("naru-1", { name: '"><b>나루' }));
  await api.insert("zone_alias", { alias: "earlier", zone_id: "naru-1" });
});
afterAll(() => api.close());

test("a parcel's page has its live figures, a preview card and the app's link", async () => {
  const { body } = await api.get(`/s/parcel/${PNU}`);
  expect(body).toContain('og:title" content="나루동 37"');
  expect(body).toContain('og:description" content="최근 매매 3억 3,058만');
  expect(body).toContain(
    `og:url" content="https://piljido.example/s/parcel/${PNU}"`,
  );
  expect(body).toContain(`href="app://parcel/${PNU}"`);
  expect((await api.get(`/s/parcel/${PNU}?lang=en`)).body).toContain(
    "₩21,850,000",
  );
});

test("a zone's page keeps source text as text and unknown figures unknown", async () => {
  const { body } = await api.get("/s/zone/earlier?lang=en");
  expect(body).not.toContain("<b>");
  expect(body).toContain('href="app://zone/naru-1"');
  expect(body).toContain("Not disclosed");
});

test("the policy allows the page's own style alone, from the cache too", async () => {
  for (const cache of [null, "hit"]) {
    const { body, headers } = await api.get("/s/zone/naru-1");
    const hash = createHash("sha256")
      .update(body.split(/<\/?style>/)[1])
      .digest("base64");
    expect(headers.get("x-cache")).toBe(cache);
    expect(headers.get("content-type")).toBe("text/html; charset=utf-8");
    expect(headers.get("content-security-policy")).toContain(
      `default-src 'none'; style-src 'sha256-${hash}';`,
    );
  }
});

test.each([`parcel/${pnuOf(1)}`, "parcel/12", "zone/none", "zone/%00"])(
  "%s is a 404 page",
  async (path) => {
    expect(await api.get(`/s/${path}?lang=en`)).toMatchObject({
      status: 404,
      body: expect.stringContaining("<h1>This item no longer exists"),
    });
  },
);

test("sample data says so in the preview", async () => {
  await api.query("UPDATE publication SET is_sample = true");
  expect((await api.get(`/s/parcel/${PNU}`)).body).toContain(
    'content="[샘플 데이터] 나루동 37"',
  );
});
