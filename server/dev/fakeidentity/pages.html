{{define "consent"}}<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in with {{.ProviderTitle}}</title>
<style>
  * { box-sizing: border-box; }
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 16px; background: #f1f3f6; color: #1b1f24; font: 16px/1.5 system-ui, sans-serif; }
  form { width: 100%; max-width: 400px; padding: 32px 28px; border-radius: 20px; background: #fff; box-shadow: 0 8px 32px #0001; }
  h1 { margin: 0; font-size: 24px; }
  p { margin: 4px 0 24px; color: #505862; }
  label { font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; border: 1px solid #858d97; border-radius: 12px; font: inherit; }
  input { margin: 6px 0 12px; padding: 0 14px; }
  button { margin-top: 10px; background: #fff; color: inherit; font-weight: 600; cursor: pointer; }
  button[value="continue"] { border-color: #1b1f24; background: #1b1f24; color: #fff; }
  small { display: block; margin-top: 20px; color: #505862; }
</style>
<form method="post">
  <h1>Sign in with {{.ProviderTitle}}</h1>
  <p>to continue to Doorbook</p>
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{.Email}}" required>
  <button name="decision" value="continue">Continue</button>
  <button name="decision" value="cancel" formnovalidate>Cancel</button>
  <small>This page stands in for {{.ProviderTitle}} during development. Any address works.</small>
</form>
</html>{{end}}

{{define "formPost"}}<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Returning to Doorbook</title>
<form method="post" action="{{.Action}}">
  {{range $name, $values := .Parameters}}<input type="hidden" name="{{$name}}" value="{{index $values 0}}">
  {{end}}
</form>
<script>document.forms[0].submit();</script>
</html>{{end}}
