<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>{{template "title" .}}</title>
{{block "head" .}}<meta name="robots" content="noindex">{{end}}
<link rel="icon" href="/favicon.svg" type="image/svg+xml">
<style>{{getStylesheet}}</style>
</head>
<body>
{{template "content" .}}
{{range listScripts}}<script type="module">{{.}}</script>{{end}}
</body>
</html>
