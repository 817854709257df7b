import { createHash } from "node:crypto";

export const PAGE_STYLE = `
:root { color-scheme: light dark; --surface: #fff; --tint: #f0f9ff; --text: #1e3a8a; --muted: #475569; --line: #e2e8f0; --primary: #1e3a8a; }
@media (prefers-color-scheme: dark) {
  :root { --surface: #0f172a; --tint: #17233b; --text: #e8eefc; --muted: #b6c2d6; --line: #243149; --primary: #93b4ff; }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: auto; padding: 8px 20px 32px; background: var(--surface); color: var(--text);
  font: 0.94rem/1.5 Pretendard, system-ui, sans-serif; font-variant-numeric: tabular-nums;
  word-break: keep-all; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 20px; }
header a { padding: 12px 0 12px 12px; color: var(--muted); }
h1 { font-size: 1.4rem; line-height: 1.3; }
p, dt, small { color: var(--muted); }
dl { margin: 20px 0 24px; }
dl div { display: grid; grid-template-columns: auto 1fr; gap: 0 16px; padding: 12px 0; border-bottom: 1px solid var(--line); }
dd { font-weight: 700; text-align: right; }
small { display: block; font-size: 0.81rem; font-weight: 400; }
small span { display: inline-block; }
dl div:first-child { display: block; margin-bottom: 8px; padding: 16px; border: 0; border-radius: 12px; background: var(--tint); }
dl div:first-child dd { font-size: 1.63rem; text-align: left; }
main a {
  display: block; margin-bottom: 20px; padding: 14px; border-radius: 10px;
  background: var(--primary); color: var(--surface); font-weight: 700; text-align: center; text-decoration: none;
}
a:active { opacity: 0.7; }
`;

const STYLE_HASH = createHash("sha256").update(PAGE_STYLE).digest("base64");

export const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
};
