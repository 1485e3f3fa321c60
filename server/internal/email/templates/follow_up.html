<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="address=no, date=no">
<title>{{.Subject}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #131110 !important; color: #F7F4F1 !important; }
  .card { background: #211D1A !important; }
  .muted { color: #B5ADA5 !important; }
  .link { color: #FFB866 !important; }
  .button { background: #FFB257 !important; color: #241300 !important; }
  .rule { border-color: #393736 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FFFFFF;color:#0C1728">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;margin:0 auto;table-layout:fixed">
<tr><td style="padding:24px 20px 32px;font:16px/1.55 -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;word-wrap:break-word">
{{range .Paragraphs}}<p dir="auto" style="margin:0 0 16px">{{range $index, $line := .}}{{if $index}}<br>{{end}}{{$line}}{{end}}</p>
{{end}}
{{if or .CoverURL .PageURL}}
<div class="card" style="margin:24px 0;background:#F3F7FC;border-radius:16px;overflow:hidden">
{{if .CoverURL}}{{if .PageURL}}<a href="{{.PageURL}}">{{end}}<img src="{{.CoverURL}}" alt="Photo of {{.Listing.Street}}" width="520" style="display:block;width:100%;height:auto;max-height:390px;object-fit:cover;border:0">{{if .PageURL}}</a>{{end}}{{end}}
<div style="padding:16px">
<div style="font-size:18px;line-height:1.3;font-weight:700">{{.Listing.Street}}</div>
{{with .Listing.Locality}}<div class="muted" style="font-size:14px;color:#46556C">{{.}}</div>{{end}}
{{with .Listing.Summary}}<div style="margin-top:6px;font-size:15px">{{.}}</div>{{end}}
{{with .PageURL}}<a class="button" href="{{.}}" style="display:block;margin-top:14px;padding:12px 16px;border-radius:12px;background:#1B4F8F;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">See photos and details</a>{{end}}
</div>
</div>
{{end}}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-top:24px;table-layout:fixed">
<tr>
{{with .PortraitURL}}<td width="78" valign="top"><img src="{{.}}" alt="" width="64" height="64" style="display:block;border-radius:32px;object-fit:cover"></td>{{end}}
<td valign="top" style="font-size:14px;line-height:1.55">
<div style="font-size:16px;font-weight:700">{{.Agent.Name}}</div>
{{with .Agent.Brokerage}}<div class="muted" style="color:#46556C">{{.}}</div>{{end}}
{{with .Phone}}<div><a class="link" href="tel:{{$.Agent.PhoneE164}}" style="color:#174A86;text-decoration:none">{{.}}</a></div>{{end}}
<div><a class="link" href="mailto:{{.Agent.ContactEmail}}" style="color:#174A86;text-decoration:none">{{.Agent.ContactEmail}}</a></div>
{{with .Agent.LicenseNumber}}<div class="muted" style="color:#46556C">License {{.}}</div>{{end}}
</td>
</tr>
</table>
<p class="muted rule" style="margin:28px 0 0;padding-top:16px;border-top:1px solid #DDE2E8;font-size:12px;line-height:1.6;color:#5F6E85">
You’re getting this email because you signed in at the open house at {{.Listing.Street}}.<br>
{{.PostalAddress}}<br>
<a class="muted" href="{{.UnsubscribeURL}}" style="display:inline-block;padding:12px 0;color:#5F6E85">Unsubscribe</a>
</p>
{{with .PixelURL}}<img src="{{.}}" alt="" width="1" height="1" style="display:block;border:0">{{end}}
</td></tr>
</table>
</body>
</html>
