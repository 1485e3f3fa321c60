{{/* Takes a model.Agent. */}}
{{define "agent"}}
<div class="agent">
  {{if .PhotoURL}}<img class="avatar" src="{{.PhotoURL}}" alt="" width="48" height="48">
  {{else}}<span class="avatar" aria-hidden="true">{{.Initials}}</span>{{end}}
  <div>
    <p class="strong">{{.Name}}</p>
    {{with .Brokerage}}<p class="secondary">{{.}}</p>{{end}}
    {{with .LicenseNumber}}<p class="secondary">License {{.}}</p>{{end}}
  </div>
</div>
{{end}}

{{/* Takes a model.Agent. */}}
{{define "agentCard"}}
<section class="card agent-card" aria-label="Agent">
  {{template "agent" .}}
  <div class="agent-actions">
    {{if .PhoneE164}}<a class="button tinted" href="tel:{{.PhoneE164}}" aria-label="Call {{formatPhone .PhoneE164}}">{{renderIcon "call"}}Call</a>{{end}}
    <a class="button tinted" href="mailto:{{escapeMailbox .ContactEmail}}" aria-label="Email {{.ContactEmail}}">{{renderIcon "mail"}}Email</a>
  </div>
  <p class="agent-contact secondary">{{with .PhoneE164}}<span>{{formatPhone .}}</span> {{end}}<span>{{.ContactEmail}}</span></p>
</section>
{{end}}

{{/* Takes an openHousePage. */}}
{{define "hero"}}
<header class="hero">
  {{with .Listing.Cover}}<picture><source media="(min-width: 840px)" srcset="{{.URLPath "large"}}"><img src="{{.URLPath "medium"}}" alt="" decoding="async"></picture>
  {{else}}{{renderIcon "home"}}{{end}}
  <div class="hero-text">
    <p class="eyebrow">Open house · {{.Timing}}</p>
    <h1>{{.Listing.Street}}</h1>
    {{with .Listing.Locality}}<p>{{.}}</p>{{end}}
    {{with .Listing.Summary}}<p class="hero-summary">{{.}}</p>{{end}}
  </div>
</header>
{{end}}

{{/* Takes a store.ListingPreview. */}}
{{define "thumbnail"}}
{{with .Cover}}<img class="thumbnail" src="{{.URLPath "thumbnail"}}" alt="" width="100" height="100">
{{else}}<span class="thumbnail">{{renderIcon "home"}}</span>{{end}}
{{end}}

{{/* Takes a model.OpenHouse. */}}
{{define "dateTile"}}<span class="date-tile" aria-hidden="true">{{formatStart . "Jan"}}<b>{{formatStart . "2"}}</b></span>{{end}}

{{define "footer"}}<footer class="footer"><img src="/favicon.svg" alt="" width="18" height="18">Doorbook</footer>{{end}}
