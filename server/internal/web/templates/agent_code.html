{{define "title"}}Open houses · {{.Agent.Name}}{{end}}

{{define "content"}}
<main class="centered">
  <div class="column stack">
    {{if .OpenHouses}}
    <div class="heading outcome">
      <span class="icon-tile">{{renderIcon "home"}}</span>
      <h1>Which home are you visiting?</h1>
      <p>Choose it to sign in.</p>
    </div>
    <ul class="actions">
      {{range .OpenHouses}}
      <li>
        <a class="card home-link" href="/v/{{.OpenHouse.PublicToken}}">
          {{template "thumbnail" .Listing}}
          <div>
            <h2>{{.Listing.Street}}</h2>
            {{with .Listing.Locality}}<p class="secondary">{{.}}</p>{{end}}
            <p class="badge {{if eq .OpenHouse.Status "live"}}success{{else}}neutral{{end}}">{{.Timing}}</p>
          </div>
          {{renderIcon "chevron-forward"}}
        </a>
      </li>
      {{end}}
    </ul>
    {{template "agentCard" .Agent}}
    {{else}}
    <div class="heading outcome">
      <span class="icon-tile">{{renderIcon "calendar"}}</span>
      <h1>No open house right now</h1>
      <p>Nothing is scheduled yet. Get in touch to hear about the next one or to arrange a private showing.</p>
    </div>
    {{template "agentCard" .Agent}}
    <a class="button" href="/a/{{.Agent.PublicToken}}/contact.vcf">{{renderIcon "person-add"}}Save contact</a>
    {{end}}
    {{template "footer"}}
  </div>
</main>
{{end}}
