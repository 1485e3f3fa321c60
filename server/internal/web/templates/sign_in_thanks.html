{{define "title"}}Thank you · {{.Listing.Street}}{{end}}

{{define "content"}}
<main class="split">
  {{template "hero" .}}
  <div class="panel">
    <div class="stack">
      <div class="heading outcome">
        <span class="icon-tile success">{{renderIcon "checkmark"}}</span>
        <h2 tabindex="-1">Thank you</h2>
        <p>You’re signed in. Enjoy the tour.</p>
      </div>
      {{template "agentCard" .Agent}}
      <div class="actions">
        <a class="button" href="/v/{{.OpenHouse.PublicToken}}/contact.vcf">{{renderIcon "person-add"}}Save contact</a>
        {{if .Listing.PagePublished}}<a class="button tinted" href="/p/{{.Listing.PageSlug}}">{{renderIcon "images"}}See photos and details</a>{{end}}
        {{if eq .OpenHouse.Status "live"}}<a class="button plain" href="/v/{{.OpenHouse.PublicToken}}">Sign in another person</a>{{end}}
      </div>
      {{template "footer"}}
    </div>
  </div>
</main>
{{end}}
