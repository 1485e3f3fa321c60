{{define "title"}}Open house report · {{.Listing.Street}}{{end}}

{{/* Takes a model.Chart. */}}
{{define "barChart"}}
<section class="card chart">
  <h2>{{.Title}}</h2>
  {{if .FullScale}}
  <ul class="bars">
    {{range .Bars}}
    <li>
      <span>{{.Label}}</span>
      <svg aria-hidden="true" height="8"><rect class="bar-track" width="100%" height="8" rx="4"/><rect width="{{scaleCount .Count $.FullScale 100}}%" height="8" rx="4"/></svg>
      <b>{{formatCount .Count}}</b>
    </li>
    {{end}}
  </ul>
  {{else}}<p class="secondary">No answers yet.</p>{{end}}
</section>
{{end}}

{{define "content"}}
<main class="report stack">
  <header class="report-header">
    {{template "thumbnail" .Listing}}
    <div>
      <p class="eyebrow">Open house report</p>
      <h1>{{.Listing.Street}}</h1>
      {{with .Listing.Locality}}<p class="secondary">{{.}}</p>{{end}}
      <p class="secondary">{{formatStart .OpenHouse "Monday, January 2, 2006"}}<br>{{formatHours .OpenHouse}}</p>
      {{if eq .OpenHouse.Status "live"}}<p class="badge success">Still in progress</p>{{end}}
    </div>
  </header>
  {{with .Report}}
  <ul class="card figures totals">
    <li><b>{{formatCount .PersonCount}}</b> visitor{{if ne .PersonCount 1}}s{{end}}</li>
    {{if .Interest}}<li><b>{{formatCount .HighRatingCount}}</b> rated 4+ stars</li>{{end}}
    <li><b>{{formatCount .ReturningCount}}</b> came back</li>
  </ul>
  {{with $.OpenHouse.ReportComment}}
  <section class="card chart"><h2>From {{$.Agent.Name}}</h2><p class="prose">{{.}}</p></section>
  {{end}}
  <section class="card chart">
    <h2>{{.Arrivals.Title}}</h2>
    {{if .PersonCount}}
    <ol class="columns">
      {{range .Arrivals.Bars}}
      <li>
        <span class="secondary">{{.Label}}</span>
        <svg aria-hidden="true" height="{{scaleCount .Count $.Report.Arrivals.FullScale 112}}"><rect width="100%" height="100%" rx="8"/></svg>
        <b>{{formatCount .Count}}</b>
      </li>
      {{end}}
    </ol>
    {{else}}<p class="secondary">No one has signed in. Visitors appear here as they arrive.</p>{{end}}
  </section>
  {{if and .PersonCount (or .Interest .Answers)}}
  <div class="charts">
    {{range .Answers}}{{template "barChart" .}}{{end}}
    {{with .Interest}}{{template "barChart" .}}{{end}}
  </div>
  {{end}}
  {{end}}
  {{template "agentCard" .Agent}}
  <button class="button plain" id="print-button" type="button" hidden>{{renderIcon "print"}}Print or save as PDF</button>
  {{template "footer"}}
</main>
{{end}}
