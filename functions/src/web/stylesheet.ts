import { markup, type Markup } from './markup';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export const FONT_FAMILY = markup`'Space Grotesk', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif`;

function renderColorVariables(palette: Palette): Markup[] {
  return Object.entries(palette).map(([name, color]) => markup`--${name}: ${color};`);
}

export const STYLESHEET = markup`
:root { color-scheme: light dark; ${renderColorVariables(LIGHT_PALETTE)} }
@media (prefers-color-scheme: dark) { :root { ${renderColorVariables(DARK_PALETTE)} } }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; gap: 24px;
  max-width: 42rem; min-height: 100dvh; margin: 0 auto; padding: 12px 16px 20px;
  background: var(--background); color: var(--onSurface);
  font: 1.0625rem/1.5 ${FONT_FAMILY}; overflow-wrap: break-word;
}
h1 { font-size: 2.125rem; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: 1.25rem; line-height: 1.25; letter-spacing: -0.01em; }
p { color: var(--onSurfaceVariant); }
a { color: var(--primary); text-underline-offset: 3px; }
a:active { opacity: 0.7; }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 3px; }
svg { display: block; color: var(--primary); }

header { display: flex; align-items: center; justify-content: space-between; }
header a, footer a {
  display: flex; align-items: center; min-height: 44px; min-width: 44px;
  font-size: 0.9375rem; font-weight: 600; text-decoration: none;
}
.brand { display: flex; align-items: center; gap: 8px; font-size: 1.25rem; font-weight: 700; }
.brand svg { width: 36px; }
main { display: flex; flex: 1; flex-direction: column; gap: 20px; }
footer { padding-top: 8px; border-top: 1px solid var(--outlineVariant); text-align: center; }
footer nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 12px; }
footer a { justify-content: center; font-size: 0.8125rem; font-weight: 400; }
footer p { margin-top: 4px; font-size: 0.8125rem; }

article {
  padding: 0 20px; border: 1px solid var(--outlineVariant); border-radius: 16px;
  background: var(--surface);
}
section { padding: 20px 0; }
section + section { border-top: 1px solid var(--outlineVariant); }
section p { margin-top: 12px; }

.notice {
  display: flex; flex-direction: column; gap: 16px;
  width: 100%; max-width: 24rem; margin: auto; text-align: center;
}
.notice p { text-wrap: balance; }
.notice svg {
  width: 112px; margin: 0 auto 8px; padding: 16px; border-radius: 32px;
  background: var(--primaryContainer);
}
.button {
  margin: 8px 0; padding: 14px 24px; border-radius: 999px;
  background: var(--primary); color: var(--onPrimary); font-weight: 600; text-decoration: none;
}
.hint { font-size: 0.9375rem; }
.code {
  padding: 12px; border: 1px solid var(--outlineVariant); border-radius: 12px;
  background: var(--surface); color: var(--onSurface);
  font-size: 1.75rem; font-weight: 700; letter-spacing: 0.12em;
  -webkit-user-select: all; user-select: all;
}
`;
