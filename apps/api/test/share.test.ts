import { createHash } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { startTestApi, type TestApi } from "./harness.js";
import { dealRow, parcelRow, pnuOf, REGION, zoneRow } from "./rows.js";

const PNU = pnuOf(37);
let api: TestApi;

beforeAll(async () => {
  api = await startTestApi({ publicUrl: "https://piljido.example" });
  await api.insert("region", REGION);
  await api.insert("parcel", parcelRow(PNU, { zoning: "준주거지역" }));
  await api.insert(
    "deal",
    dealRow(PNU, { price_won: 330_580_000 }),
    dealRow(PNU, { is_canceled: true }),
    // More newer leases than a panel's first page holds.
    ...Array.from({ length: 50 }, () => dealRow(PNU, { deal_type: "jeonse" })),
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
  expect((await api.get(`/s/parcel/${PNU}?lang=en`)).body).toMatch(
    /Exclusive area 50 m².*₩21,850,000.*Semi-residential/,
  );
});

test("a zone's page keeps source text as text and unknown figures unknown", async () => {
  const { body } = await api.get("/s/zone/earlier?lang=en");
  expect(body).not.toContain("<b>");
  expect(body).toContain('href="app://zone/naru-1"');
  expect(body).toContain("Not disclosed");
});

test("a zone's preview gives its prices, with what they are made of", async () => {
  const madeOf = {
    propertyType: "villa",
    count: 7,
    period: { from: "2025-09-01", to: "2026-08-31" },
  };
  await api.insert("zone", zoneRow("naru-2"));
  await api.insert("zone_market", {
    zone_id: "naru-2",
    window_end: madeOf.period.to,
    investment: { ...madeOf, won: 640_000_000 },
    price: { ...madeOf, basis: "landShare", wonPerPyeong: 71_239_999 },
  });
  expect((await api.get("/s/zone/naru-2")).body).toContain(
    "매매 중위가 6억 4,000만 (연립·다세대, 7건, 2025-09-01 ~ 2026-08-31) · 중위 평당가 7,123만 (연립·다세대, 대지지분, 7건",
  );
});

test("the preview's picture is served", async () => {
  const { body } = await api.get(`/s/parcel/${PNU}`);
  const [, path] = /og:image" content="https:\/\/piljido.example(.*?)"/.exec(
    body,
  );
  const image = await api.get(path);
  expect(image.headers.get("content-type")).toBe("image/png");
  expect(image.body.slice(1, 4)).toBe("PNG");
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
