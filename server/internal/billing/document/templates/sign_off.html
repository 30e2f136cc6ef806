<!doctype html>
<html lang="{{.Language}}">
<head>
  {{template "head"}}
  <title>{{.Translate "timesheet"}} {{.Number}} · {{.FirmName}}</title>
</head>
<body>
  <header class="top">
    {{template "brand"}}
    <a class="button outline small" href="?format=pdf">{{.Translate "page.download"}}</a>
  </header>
  <main class="timesheet">
    <section class="overview">
      <p class="muted">{{.FirmName}}</p>
      <h1>{{.Translate "timesheet"}} <span>{{.Number}}</span></h1>
      <dl class="totals">
        <div><dt>{{.Translate "totalHours"}}</dt><dd>{{.Total.Hours}} h</dd></div>
        {{- if .ShowsAmounts}}
        <div><dt>{{.Translate "totalAmount"}}</dt><dd>{{.Total.Amount}} {{.Currency}}</dd></div>
        {{- end}}
      </dl>
      {{- with .UnratedNote}}<p class="muted">{{.}}</p>{{end}}
      <dl class="card facts">
        <div><dt>{{.Translate "client"}}</dt><dd>{{.ClientName}}</dd></div>
        <div><dt>{{.Translate "period"}}</dt><dd>{{.Period}}</dd></div>
        {{- range .Projects}}
        <div><dt>{{$.Translate "project"}}</dt><dd>{{.Title}}</dd></div>
        {{- with .OrderNumber}}<div><dt>{{$.Translate "orderNumber"}}</dt><dd>{{.}}</dd></div>{{end}}
        {{- end}}
      </dl>
      {{- if .IsAwaitingAnswer}}<a class="button jump" href="#answer">{{.Translate "page.goToSignOff"}}</a>{{end}}
    </section>

    {{- /* An answer comes first. The form follows the lines that it confirms. */}}
    {{if not .IsAwaitingAnswer}}<section class="answer" id="answer">{{template "answer" .}}</section>{{end}}

    <section class="details">
      <h2>{{.Translate "summary"}}</h2>
      <div class="card">
        <table>
          {{template "columns" .}}
          <tbody>
            {{- range .People}}
            <tr><th scope="row">{{.Name}}</th>{{template "figures" .Figures}}</tr>
            {{- end}}
          </tbody>
          <tfoot><tr><th scope="row">{{.Translate "total"}}</th>{{template "figures" .Total}}</tr></tfoot>
        </table>
      </div>

      <h2 id="lines">{{.Translate "dailyLines"}}</h2>
      <div class="card">
        <table>
          {{template "columns" .}}
          <tbody>
            {{- range .Lines}}
            {{- if .StartsDay}}<tr class="day"><th colspan="{{if $.ShowsAmounts}}4{{else}}2{{end}}">{{.Day}}</th></tr>{{end}}
            <tr>
              <th scope="row">{{.PersonName}}<span class="description">{{with .ProjectCode}}{{.}} · {{end}}{{.Description}}</span></th>
              {{template "figures" .Figures}}
            </tr>
            {{- end}}
          </tbody>
        </table>
      </div>
      {{- if gt .PageCount 1}}
      <nav class="pages">
        {{- with .GetPreviousPage}}<a class="button outline small" href="?page={{.}}#lines">{{$.Translate "page.previous"}}</a>{{end}}
        <span class="muted">{{.FormatPageNumber .PageNumber .PageCount}}</span>
        {{- with .GetNextPage}}<a class="button outline small" href="?page={{.}}#lines">{{$.Translate "page.next"}}</a>{{end}}
      </nav>
      {{- end}}
    </section>

    {{if .IsAwaitingAnswer}}<section class="answer" id="answer">{{template "answer" .}}</section>{{end}}
  </main>
</body>
</html>

{{- define "columns"}}
<thead>
  <tr>
    <th scope="col">{{.Translate "person"}}</th>
    <th scope="col" class="number">{{.Translate "hours"}}</th>
    {{- if .ShowsAmounts}}
    <th scope="col" class="number rate">{{.Translate "ratePerHour"}}</th>
    <th scope="col" class="number">{{.Translate "amount"}}</th>
    {{- end}}
  </tr>
</thead>
{{- end}}

{{- define "figures"}}
<td class="number">{{.Hours}}{{with .Rate}}<span class="inline-rate">× {{.}}</span>{{end}}</td>
{{- if .Amount}}<td class="number rate">{{.Rate}}</td><td class="number">{{.Amount}}</td>{{end}}
{{- end}}
