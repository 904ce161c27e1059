/** The app's palette, so that a mailed link opens something familiar. */
export const styles = `
:root {
  color-scheme: light dark;
  --background: #f3f5fa; --header: #fff; --card: #fff; --border: #d5dae8;
  --text: #1c2238; --muted: #525b73; --link: #1f55b8; --error: #b3222b;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c2238; --header: #242a41; --card: #272d46; --border: #3d4563;
    --text: #f2f4f8; --muted: #a9b1c2; --link: #7fb3ff; --error: #ff8a8f;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word;
}
header {
  padding: 14px 16px; background: var(--header); border-bottom: 1px solid var(--border);
  font-size: 1.125rem; font-weight: 700; letter-spacing: 0.04em; text-align: center;
}
main {
  width: min(36rem, 100% - 32px); margin: 24px auto; padding: 20px;
  background: var(--card); border: 1px solid var(--border); border-radius: 12px;
}
h1 { margin: 0 0 12px; font-size: 1.5rem; line-height: 1.25; }
h2 { margin: 24px 0 0; font-size: 1.125rem; }
p, ul { margin: 8px 0; }
a { color: var(--link); }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
label { display: block; margin: 16px 0 4px; font-weight: 600; }
input, button { width: 100%; min-height: 48px; padding: 10px 12px; border-radius: 10px; font: inherit; }
input { background: var(--background); color: inherit; border: 1px solid var(--muted); }
button { margin-top: 20px; background: #2f4880; color: #fff; border: 0; font-weight: 700; cursor: pointer; }
button:active { opacity: 0.8; }
.destructive { background: #b3222b; }
.hint { color: var(--muted); font-size: 0.875rem; }
[role='alert'] { color: var(--error); font-weight: 600; }
`;
