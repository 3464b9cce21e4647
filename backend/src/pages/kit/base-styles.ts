import { TOKEN_STYLES } from "./token-styles.ts"

const ELEMENT_STYLES = `
*,::before,::after{box-sizing:border-box}
html{-webkit-text-size-adjust:100%;-webkit-tap-highlight-color:transparent}
body{display:flex;flex-direction:column;max-width:30rem;min-height:100svh;margin:0 auto;background:var(--background);color:var(--text);font:1rem/1.5 system-ui,sans-serif;overflow-wrap:anywhere}
main{display:flex;flex:1;flex-direction:column;gap:12px;padding:16px}
h1,h2,h3,p,ul,ol,figure{margin:0}
h1{font-size:1.625rem;line-height:1.35}
:is(:lang(ta),:lang(kn),:lang(te)) h1{font-size:1.375rem;line-height:1.5}
h2{font-size:1.0625rem}
img{display:block;max-width:100%}
a{color:var(--accent)}
:focus-visible{outline:2px solid var(--accent);outline-offset:2px}
[hidden]{display:none!important}
`

const LAYOUT_STYLES = `
.stack{display:flex;flex-direction:column;gap:12px}
.centered{text-align:center;text-wrap:balance}
.muted{color:var(--text-muted)}
.small{font-size:.8125rem}
.multiline{white-space:pre-line}
.card{padding:16px;border-radius:16px;background:var(--surface);box-shadow:0 1px 2px #0000000f}
.notice{display:flex;gap:10px;padding:12px 14px;border-radius:14px;background:var(--accent-tint);font-size:.9375rem}
.notice .icon{margin-top:.1em;color:var(--accent)}
.notice[role=alert]{background:var(--danger-tint)}
.notice[role=alert] .icon{color:var(--danger)}
.topic-title{display:flex;align-items:center;gap:12px}
.icon{display:inline-flex;flex:none}
.ionicon{width:1.25em;height:1.25em;fill:currentColor;stroke:currentColor}
.ionicon-fill-none{fill:none}
.ionicon-stroke-width{stroke-width:32px}
.icon-circle{display:grid;flex:none;place-items:center;width:36px;height:36px;border-radius:50%;background:var(--accent-tint);color:var(--accent);font-size:1rem}
`

const CONTROL_STYLES = `
.button{display:flex;align-items:center;justify-content:center;gap:8px;width:100%;min-height:50px;padding:8px 16px;border:0;border-radius:14px;font:inherit;font-weight:700;text-align:center;text-decoration:none;cursor:pointer}
.button:active,.row:active{opacity:.7}
.button:disabled{cursor:progress;animation:pulse .7s infinite alternate}
@keyframes pulse{from{opacity:.7}to{opacity:.45}}
.primary{background:var(--primary);color:var(--on-primary)}
.secondary{min-height:46px;background:var(--accent-tint);color:var(--accent);font-size:.9375rem;font-weight:600}
.button-row{display:flex;flex-wrap:wrap;gap:8px}
.button-row .button{flex:1;gap:6px;width:auto;padding:8px;font-size:.875rem;white-space:nowrap}
.rows{padding:2px 16px;list-style:none}
.rows li+li{border-top:1px solid var(--divider)}
.row{display:flex;align-items:center;gap:12px;min-height:58px;padding:10px 0;color:inherit;text-decoration:none}
.row>.icon{color:var(--text-muted);font-size:.875rem}
.row-label{flex:1;font-weight:500}
.field{display:flex;flex-direction:column;gap:4px}
.field label{font-size:.875rem;font-weight:600}
.field input,.field textarea{width:100%;min-height:50px;padding:12px 14px;border:1px solid var(--input-border);border-radius:14px;background:var(--surface);color:inherit;font:inherit;resize:vertical;scroll-margin:96px}
.field ::placeholder{color:var(--text-muted)}
.field :focus-visible{outline-offset:-1px}
.field [aria-invalid]{border-color:var(--danger);outline-color:var(--danger)}
.field-error{color:var(--danger);font-size:.875rem}
`

const MESSAGE_STYLES = `
.message{display:flex;flex-direction:column;align-items:center;gap:8px;margin:auto 0;padding:32px 16px;text-align:center;text-wrap:balance}
.message h1{font-size:1.375rem}
.message .button{margin-top:12px}
.illustration{position:relative;display:grid;place-items:center;width:176px;height:176px;margin-bottom:20px;border-radius:50%;background:var(--accent-tint)}
.illustration::before,.illustration-card{position:absolute;width:184px;height:116px;border-radius:16px}
.illustration::before{content:"";background:var(--primary);transform:translate(-8px,8px) rotate(8deg)}
.illustration-card{display:grid;place-items:center;background:var(--illustration);color:var(--primary);font-size:44px;transform:rotate(-7deg)}
`

const FOOTER_STYLES = `
footer{padding:8px 16px 16px;color:var(--text-muted);font-size:.8125rem}
footer a{display:grid;place-items:center;min-width:44px;min-height:44px;color:inherit}
.languages{display:grid;grid-template-columns:repeat(4,1fr)}
.languages a{border-radius:22px;text-decoration:none}
.languages [aria-current]{background:var(--accent-tint);color:var(--accent);font-weight:600}
.credit{display:flex;flex-wrap:wrap;align-items:center;justify-content:center;gap:0 12px;margin-top:4px}
`

export const BASE_STYLES = [
  TOKEN_STYLES,
  ELEMENT_STYLES,
  LAYOUT_STYLES,
  CONTROL_STYLES,
  MESSAGE_STYLES,
  FOOTER_STYLES,
].join("")
