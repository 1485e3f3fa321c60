{{define "title"}}Open house · {{.Listing.Street}}{{end}}

{{define "content"}}
<main class="split">
  {{template "hero" .}}
  <div class="panel">
    <div class="stack">
      {{if eq .OpenHouse.Status "scheduled"}}
      <div class="heading outcome">
        {{template "dateTile" .OpenHouse}}
        <h2 tabindex="-1">This open house hasn’t started yet</h2>
        <p>Sign-in opens with the doors:<br><span class="strong">{{formatDay .OpenHouse}}<br>{{formatHours .OpenHouse}}</span></p>
      </div>
      <a class="button" href="/v/{{.OpenHouse.PublicToken}}">Check again</a>
      {{else if eq .OpenHouse.Status "ended"}}
      <div class="heading outcome">
        <span class="icon-tile">{{renderIcon "time"}}</span>
        <h2 tabindex="-1">This open house has ended</h2>
        <p>Sign-in is closed. To leave your details or arrange a private showing, get in touch.</p>
      </div>
      {{else}}
      <div class="heading outcome">
        <span class="icon-tile">{{renderIcon "information-circle"}}</span>
        <h2 tabindex="-1">Please sign in with the agent</h2>
        <p>This open house has reached its limit of {{formatCount .MaxSignInCount}} sign-ins by QR code.</p>
      </div>
      {{end}}
      {{template "agentCard" .Agent}}
      {{if .Listing.PagePublished}}<a class="button tinted" href="/p/{{.Listing.PageSlug}}">{{renderIcon "images"}}See photos and details</a>{{end}}
      {{template "footer"}}
    </div>
  </div>
</main>
{{end}}
