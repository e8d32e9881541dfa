import { SIGN_IN_CODE_TTL_MINUTES } from '../../src/protocol/auth-schema';

export const APP_NAME = 'Deck Design';

const INSTRUCTION = `Enter this code in the app to sign in. It works once and expires in ${SIGN_IN_CODE_TTL_MINUTES} minutes.`;
const FOOTNOTE =
  'Didn’t ask for a code? You can ignore this e-mail. Never share this code with anyone.';

// Mail clients need table layout and inline styles. Those that read <style> also get a dark theme.
function renderHtml(code: string): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>Your sign-in code</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #14171a !important; }
        .card { background: #1e2226 !important; border-color: #333940 !important; color: #f0eee9 !important; }
        .brand { color: #d79a5c !important; }
        .code { background: #1d2c49 !important; color: #7fabff !important; }
        .muted { color: #a3a9b0 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 16px; background: #f6f4ef;">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0"
      style="width: 100%; max-width: 480px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
      <tr>
        <td class="brand" style="padding: 0 24px 16px; font-size: 17px; font-weight: 700; color: #96602f;">${APP_NAME}</td>
      </tr>
      <tr>
        <td class="card" style="padding: 24px; border: 1px solid #e2ded5; border-radius: 16px; background: #ffffff; color: #1c2024;">
          <h1 style="margin: 0 0 20px; font-size: 26px;">Your sign-in code</h1>
          <p class="code" style="margin: 0 0 20px; padding: 20px 0; border-radius: 12px; background: #e7eefc; color: #1d5bd6;
            font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center;">${code}</p>
          <p style="margin: 0; font-size: 15px; line-height: 22px;">${INSTRUCTION}</p>
        </td>
      </tr>
      <tr>
        <td class="muted" style="padding: 16px 24px 0; font-size: 13px; line-height: 20px; color: #5f656c;">${FOOTNOTE}</td>
      </tr>
    </table>
  </body>
</html>`;
}

/** `code` is the only variable, and consists of digits, so nothing needs HTML escaping. */
export function createSignInMessage(code: string): { subject: string; text: string; html: string } {
  return {
    subject: `${code} is your ${APP_NAME} sign-in code`,
    text: [`Your ${APP_NAME} sign-in code is ${code}`, INSTRUCTION, FOOTNOTE].join('\n\n'),
    html: renderHtml(code),
  };
}
