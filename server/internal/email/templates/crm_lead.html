<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="lead_information_version" content="1.0">
<meta name="lead_source" content="Doorbook">
<meta name="lead_type" content="Buyer">
<meta name="lead_name" content="{{.Name}}">
{{with .Email}}<meta name="lead_email" content="{{.}}">
{{end}}{{with .Phone}}<meta name="lead_phone" content="{{.}}">
{{end}}<meta name="lead_property_address" content="{{.Address}}">
<meta name="lead_message" content="{{.Notes}}">
<title>New open house lead</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0C0A08 !important; color: #F7F4F1 !important; }
  .card { background: #211D1A !important; }
  .accent { color: #FFB866 !important; }
  .rule { border-color: #393736 !important; }
}
</style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:#EEF4FC;color:#0C1728;font:16px/1.5 -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<div class="card" style="max-width:472px;margin:0 auto;padding:24px 24px 12px;border-radius:22px;background:#FFFFFF;word-wrap:break-word">
<p class="accent" style="margin:0 0 8px;font-size:13px;font-weight:700;color:#1B4F8F">New lead activity notification</p>
<p style="margin:0 0 20px"><strong style="font-size:22px">{{.Name}}</strong>{{with .Email}}<br>{{.}}{{end}}{{with .Phone}}<br>{{.}}{{end}}</p>
{{range .Details}}<p class="rule" style="margin:0;padding:12px 0;border-top:1px solid #DCE8F6;font-size:15px">{{.}}</p>
{{end}}</div>
</body>
</html>
