{{define "title"}}{{if .HasErrors}}Check your details · {{end}}Sign in · {{.Listing.Street}}{{end}}

{{/* These take a formField. */}}
{{define "attributes"}}id="{{.Name}}" name="{{.Name}}" aria-describedby="{{.Name}}-error"{{if .Error}} aria-invalid="true"{{end}}{{if .IsFocused}} autofocus{{end}}{{end}}
{{define "error"}}<p class="error" id="{{.Name}}-error">{{.Error}}</p>{{end}}

{{/* These take a questionField. */}}
{{define "questionLabel"}}{{.Question.Label}}
{{- if eq .Question.Type "multi"}} <span class="hint">{{if .Question.Required}}Required · {{end}}Choose all that apply</span>
{{- else if .Question.Required}} <span class="hint">Required</span>{{end}}{{end}}
{{define "question"}}
{{if eq .Question.Type "text"}}
<div class="field">
  <label class="question" for="{{.Name}}">{{template "questionLabel" .}}</label>
  <textarea class="input" rows="2" {{template "attributes" .}}{{if .Question.Required}} aria-required="true"{{end}}>{{.Value}}</textarea>
  {{template "error" .}}
</div>
{{else}}
{{$field := .}}{{$isMulti := eq .Question.Type "multi"}}
<fieldset class="field" aria-describedby="{{.Name}}-error">
  <legend class="question">{{template "questionLabel" .}}</legend>
  <div class="choices">
    {{range $index, $choice := .Choices}}
    <label class="choice"><input type="{{if $isMulti}}checkbox{{else}}radio{{end}}" name="{{$field.Name}}" value="{{.Value}}"
      {{- if .IsChecked}} checked{{end}}{{if and $field.IsFocused (eq $index 0)}} autofocus{{end}}><span>{{.Label}}</span></label>
    {{end}}
  </div>
  {{template "error" .}}
</fieldset>
{{end}}
{{end}}

{{define "content"}}
<main class="split">
  {{template "hero" .}}
  <div class="panel">
    <form class="stack" id="sign-in" method="post" novalidate aria-labelledby="form-title">
      {{template "agent" .Agent}}
      <div class="heading form-heading">
        <h2 id="form-title">Please sign in</h2>
        <p>Your name, and an email or a phone number.</p>
      </div>
      <input type="hidden" name="id" value="{{.FormID}}">
      <div class="name-fields">
        <div class="field">
          <label for="firstName">First name</label>
          <input class="input" {{template "attributes" .FirstName}} value="{{.FirstName.Value}}" autocomplete="given-name" autocapitalize="words" autocorrect="off" spellcheck="false" aria-required="true">
          {{template "error" .FirstName}}
        </div>
        <div class="field">
          <label for="lastName">Last name</label>
          <input class="input" {{template "attributes" .LastName}} value="{{.LastName.Value}}" autocomplete="family-name" autocapitalize="words" autocorrect="off" spellcheck="false" aria-required="true">
          {{template "error" .LastName}}
        </div>
      </div>
      <div class="field">
        <label for="email">Email</label>
        <input class="input" type="email" {{template "attributes" .Email}} value="{{.Email.Value}}" autocomplete="email" autocapitalize="none" spellcheck="false">
        {{template "error" .Email}}
        <div aria-live="polite"><button class="suggestion" id="email-suggestion" type="button" hidden></button></div>
      </div>
      <div class="field">
        <label for="phone">Phone</label>
        <div class="input phone">
          <select id="phoneCountry" name="phoneCountry" aria-label="Country">
            {{- range .Countries}}<option value="{{.Code}}"{{if eq .Code $.PhoneCountry}} selected{{end}}>{{.Name}} (+{{.DialCode}})</option>{{end -}}
          </select>
          <button id="country-button" type="button" aria-haspopup="dialog" hidden><span></span>{{renderIcon "chevron-down"}}</button>
          <input type="tel" {{template "attributes" .Phone}} value="{{.Phone.Value}}" autocomplete="tel">
        </div>
        {{template "error" .Phone}}
      </div>
      <div class="stack" id="questions">
        <input type="hidden" name="questionsRevision" value="{{.QuestionsRevision}}">
        <input type="hidden" name="wordingRevision" value="{{.WordingRevision}}">
        {{range .Questions}}{{template "question" .}}{{end}}
        {{with .WordingError}}<p class="banner" tabindex="-1" autofocus>{{.}}</p>{{end}}
        {{with .OpenHouse.Notice}}<div class="notice" role="note">{{renderIcon "information-circle"}}<p class="prose">{{.}}</p></div>{{end}}
        <label class="consent"><input type="checkbox" name="consent"{{if .HasConsent}} checked{{end}}><span>{{.Agent.ConsentText}}</span></label>
      </div>
      <p class="banner" id="failure" role="alert"></p>
      <button class="button" id="submit-button">Sign in</button>
    </form>
  </div>
  <dialog class="sheet" id="country-dialog" aria-labelledby="country-title">
    <form method="dialog">
      <h2 id="country-title">Choose a country</h2>
      <button class="icon-button" aria-label="Close">{{renderIcon "close"}}</button>
    </form>
    <input class="input" id="country-search" type="search" placeholder="Name or dial code" aria-label="Search countries" autocomplete="off" autocorrect="off" autofocus>
    <ul id="country-list"></ul>
    <p class="secondary" id="country-empty" hidden>No country matches. Try its English name or its dial code.</p>
  </dialog>
</main>
{{end}}
