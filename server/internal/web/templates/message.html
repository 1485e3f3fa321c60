<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>{{.Title}}</title>
<h1>{{.Title}}</h1>
<p>{{.Text}}</p>
{{if .ButtonLabel}}<form method="post">
  {{with .Password}}<label>New password <input name="password" type="password" autocomplete="new-password"></label><p>{{.Error}}</p>{{end}}
  <button>{{.ButtonLabel}}</button>
</form>{{end}}
