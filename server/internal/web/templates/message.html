{{define "title"}}{{.Title}}{{end}}

{{define "content"}}
<main class="centered">
  <div class="card message stack">
    <img src="/favicon.svg" alt="Doorbook" width="56" height="56">
    <div class="heading">
      <h1 tabindex="-1">{{.Title}}</h1>
      <p id="reason">{{.Text}}</p>
    </div>
    {{if .ButtonLabel}}
    <form class="stack" method="post">
      {{with .Password}}
      <div class="field">
        <label for="password">New password</label>
        <input class="input" id="password" name="password" type="password" autocomplete="new-password" required autofocus
          aria-describedby="password-error"{{if .Error}} aria-invalid="true"{{end}}>
        <p class="error" id="password-error">{{.Error}}</p>
      </div>
      {{end}}
      <button class="button">{{.ButtonLabel}}</button>
    </form>
    {{end}}
  </div>
</main>
{{end}}
