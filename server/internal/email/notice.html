<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{.Subject}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0C0A08 !important; }
  .card { background: #211D1A !important; color: #F7F4F1 !important; }
  .code { background: #0C0A08 !important; }
  .brand { color: #FFB866 !important; }
  .muted { color: #B5ADA5 !important; border-color: #393736 !important; }
  .button { background: #FFB257 !important; }
  .button a { color: #241300 !important; }
}
</style>
</head>
<body class="page" style="margin:0;padding:0;background:#EEF4FC">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" class="page" style="background:#EEF4FC">
  <tr><td align="center" style="padding:32px 16px">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#0C1728">
      <tr><td class="brand" style="padding:0 8px 16px;font-size:20px;font-weight:800;color:#1B4F8F">Doorbook</td></tr>
      <tr><td class="card" style="padding:32px 28px;background:#FFFFFF;border-radius:22px">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:28px;font-weight:800">{{.Subject}}</h1>
        <p class="muted" style="margin:0 0 24px;font-size:16px;line-height:24px;color:#46556C">{{.Text}}</p>
        {{if .ButtonURL}}
        <table role="presentation" cellpadding="0" cellspacing="0" style="margin:0 0 24px">
          <tr><td class="button" style="background:#1B4F8F;border-radius:16px">
            <a href="{{.ButtonURL}}" style="display:inline-block;padding:15px 24px;font-size:16px;font-weight:700;color:#FFFFFF;text-decoration:none">{{.ButtonLabel}}</a>
          </td></tr>
        </table>
        {{end}}
        {{with .Code}}
        <p class="code" style="margin:0 0 24px;padding:18px;background:#E8F0F9;border-radius:16px;font-size:32px;font-weight:800;letter-spacing:8px;text-align:center">{{.}}</p>
        {{end}}
        <p class="muted" style="margin:0;padding-top:20px;border-top:1px solid #DCE8F6;font-size:13px;line-height:20px;color:#46556C">{{.Footnote}}</p>
      </td></tr>
    </table>
  </td></tr>
</table>
</body>
</html>
