{{define "title"}}{{.Listing.Address}}{{end}}

{{define "description"}}{{.Status.Label}}{{with .Listing.Summary}} · {{.}}{{end}} · Presented by {{.Agent.Name}}{{end}}

{{define "head"}}
<meta name="description" content="{{template "description" .}}">
<link rel="canonical" href="{{.PublicURL}}/p/{{.Listing.PageSlug}}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Doorbook">
<meta property="og:url" content="{{.PublicURL}}/p/{{.Listing.PageSlug}}">
<meta property="og:title" content="{{.Listing.Address}}">
<meta property="og:description" content="{{template "description" .}}">
{{if .Photos}}
<meta property="og:image" content="{{.PublicURL}}{{(index .Photos 0).URLPath "medium"}}">
<meta name="twitter:card" content="summary_large_image">
{{end}}
{{end}}

{{define "gallery"}}
{{$photoCount := len .Photos}}
<section class="gallery" id="gallery" aria-label="Photos">
  <div class="gallery-frame">
    <div class="track">
      {{range $index, $photo := .Photos}}
      <a href="{{.URLPath "large"}}"{{if gt .Height .Width}} class="portrait"{{end}}><img src="{{.URLPath "medium"}}" srcset="{{buildSourceSet .}}"
        {{- if eq $index 0}} sizes="(min-width: 1120px) 1120px, 100vw" fetchpriority="high"{{else}} sizes="(min-width: 840px) 380px, 100vw" loading="lazy"{{end}}
        width="{{.Width}}" height="{{.Height}}" alt="Photo {{getPosition $index}} of {{$photoCount}}"></a>
      {{end}}
    </div>
    {{if gt $photoCount 1}}
    <p class="photo-counter" aria-hidden="true">{{renderIcon "images"}}<span class="photo-position"><span data-position>1</span> of</span> {{$photoCount}}<span class="photo-unit">photos</span></p>
    {{end}}
  </div>
  {{if gt $photoCount 1}}
  <div class="thumbnails">
    {{range $index, $photo := .Photos}}{{if $index}}
    <a href="{{.URLPath "large"}}"><img src="{{.URLPath "thumbnail"}}" loading="lazy" width="{{.Width}}" height="{{.Height}}" alt="Open photo {{getPosition $index}}"></a>
    {{end}}{{end}}
  </div>
  {{end}}
</section>
<dialog class="viewer" id="viewer" aria-label="Photo viewer">
  <form method="dialog"><button class="icon-button viewer-close" aria-label="Close">{{renderIcon "close"}}</button></form>
  <div class="track" tabindex="0" role="group" aria-label="Full-size photos">
    {{range $index, $photo := .Photos}}
    <img src="{{.URLPath "large"}}" srcset="{{buildSourceSet .}}" sizes="100vw" loading="lazy" alt="Photo {{getPosition $index}} of {{$photoCount}}">
    {{end}}
  </div>
  {{if gt $photoCount 1}}
  <div class="viewer-controls">
    <button class="icon-button" data-step="-1" aria-label="Previous photo">{{renderIcon "chevron-back"}}</button>
    <p aria-live="polite"><span data-position>1</span> of {{$photoCount}}</p>
    <button class="icon-button" data-step="1" aria-label="Next photo">{{renderIcon "chevron-forward"}}</button>
  </div>
  {{end}}
</dialog>
{{end}}

{{define "content"}}
<main class="property">
  {{if .Photos}}{{template "gallery" .}}{{else}}<div class="gallery-placeholder">{{renderIcon "home"}}</div>{{end}}
  <div class="property-details">
    <div class="property-summary stack">
      <header>
        <div class="price-row">
          {{with .Listing.Price}}<p class="price">{{formatPrice .}}</p>{{else}}<p class="price unlisted">Price on request</p>{{end}}
          <p class="badge {{.Status.Tone}}">{{.Status.Label}}</p>
        </div>
        <h1>{{.Listing.Address}}</h1>
      </header>
      {{if or .Listing.Beds .Listing.Baths .Listing.AreaSqft}}
      <ul class="card figures">
        {{with .Listing.Beds}}<li><b>{{formatDecimal .}}</b> bedroom{{if ne (formatDecimal .) "1"}}s{{end}}</li>{{end}}
        {{with .Listing.Baths}}<li><b>{{formatDecimal .}}</b> bathroom{{if ne (formatDecimal .) "1"}}s{{end}}</li>{{end}}
        {{with .Listing.AreaSqft}}<li><b>{{formatCount .}}</b> square feet</li>{{end}}
      </ul>
      {{end}}
    </div>
    <div class="property-contact">
      {{with .OpenHouse}}
      <section class="card next-open-house" aria-labelledby="open-house-title">
        {{template "dateTile" .}}
        <div>
          <h2 id="open-house-title">{{if eq .Status "live"}}Open house now{{else}}Next open house{{end}}</h2>
          <p class="secondary">{{formatDay .}}<br>{{formatHours .}}</p>
        </div>
        <a class="button" href="/p/{{$.Listing.PageSlug}}/open-house.ics">{{renderIcon "calendar"}}Add to calendar</a>
      </section>
      {{end}}
      {{template "agentCard" .Agent}}
    </div>
    {{if or .Listing.Description .Listing.ListedBy}}
    <div class="property-description">
      {{with .Listing.Description}}<h2>About this home</h2><p class="prose">{{.}}</p>{{end}}
      {{with .Listing.ListedBy}}<p class="secondary">Listed by {{.}}</p>{{end}}
    </div>
    {{end}}
  </div>
  {{template "footer"}}
</main>
{{end}}
