<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Your Whozit code</title>
  </head>
  <body style="margin: 0; background: #0b0d12">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0b0d12">
      <tr>
        <td align="center" style="padding: 40px 20px">
          <table
            role="presentation"
            width="100%"
            cellpadding="0"
            cellspacing="0"
            style="max-width: 440px; color: #acb6c9; font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif"
          >
            <tr>
              <td style="padding-bottom: 20px; color: #f3f5fa; font-size: 24px; font-weight: 800">
                Whozit<span style="color: #38bdf8">?</span>
              </td>
            </tr>
            <tr>
              <td bgcolor="#171b23" style="padding: 28px 24px; border: 1px solid #303847; border-radius: 18px">
                <h1 style="margin: 0 0 8px; color: #f3f5fa; font-size: 20px">Your sign-in code</h1>
                <p style="margin: 0 0 20px">Enter it in the app to sign in.</p>
                <p style="margin: 0 0 20px; padding: 18px 0; border-radius: 14px; background: #232936; color: #38bdf8; font-size: 34px; font-weight: 700; letter-spacing: 8px; line-height: 40px; text-align: center">{{ code }}</p>
                <p style="margin: 0; font-size: 14px">It works once and expires in {{ lifetime_minutes }} minutes.</p>
              </td>
            </tr>
            <tr>
              <td style="padding-top: 20px; font-size: 13px; line-height: 20px">
                Didn't ask for a code? You can ignore this email. Nobody can sign in without it, and
                we'll never ask you to share it.
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
