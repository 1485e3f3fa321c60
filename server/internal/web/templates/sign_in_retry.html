{{define "title"}}You’re not signed in yet{{end}}

{{define "content"}}
<main class="centered">
  <form class="card message stack" method="post">
    <span class="icon-tile warning">{{renderIcon "time"}}</span>
    <div class="heading">
      <h1>You’re not signed in yet</h1>
      <p id="reason">{{.Reason}}</p>
    </div>
    <div class="notice">
      <div>
        <p class="strong">{{.Values.Get "firstName"}} {{.Values.Get "lastName"}}</p>
        {{with .Values.Get "email"}}<p>{{.}}</p>{{end}}
        {{with .Values.Get "phone"}}<p>{{.}}</p>{{end}}
        <p>Everything you typed is kept on this page.</p>
      </div>
    </div>
    {{range $name, $values := .Values}}{{range $values}}<input type="hidden" name="{{$name}}" value="{{.}}">{{end}}{{end}}
    <button class="button">Try again</button>
  </form>
</main>
{{end}}
