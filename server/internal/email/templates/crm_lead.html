<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="lead_information_version" content="1.0">
<meta name="lead_source" content="Doorbook">
<meta name="lead_type" content="Buyer">
<meta name="lead_name" content="{{.Name}}">
{{with .Email}}<meta name="lead_email" content="{{.}}">
{{end}}{{with .Phone}}<meta name="lead_phone" content="{{.}}">
{{end}}<meta name="lead_property_address" content="{{.Address}}">
<meta name="lead_message" content="{{.Notes}}">
<title>New open house lead</title>
</head>
<body style="font:16px/1.5 -apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<p>New lead activity notification</p>
<p><strong>{{.Name}}</strong>{{with .Email}}<br>{{.}}{{end}}{{with .Phone}}<br>{{.}}{{end}}</p>
<ul>{{range .Details}}<li>{{.}}</li>{{end}}</ul>
</body>
</html>
