{{define "answer"}}
{{- if .Form.IsLate}}
<div class="card warning" role="alert">
  <p>{{.Translate "page.late"}}</p>
  {{- with .Form.Comment}}<blockquote>{{.}}</blockquote>{{end}}
</div>
{{- end}}

{{- if .Signature}}
<div class="card success" role="status">
  <h2>{{.Translate "signedElectronically"}}</h2>
  <p class="signer">{{.Signature.Name}}</p>
  <p>{{.Signature.Time}}</p>
  <p>{{.Translate "page.signedBody"}}</p>
  <a class="button" href="?format=pdf">{{.Translate "page.downloadSigned"}}</a>
</div>
{{- else if .Dispute}}
<div class="card warning" role="status">
  <h2>{{.Translate "page.disputedTitle"}}</h2>
  <blockquote>{{.Dispute.Comment}}</blockquote>
  <p>{{.Dispute.Time}}</p>
  <p>{{.Translate "page.disputedBody"}}</p>
</div>
{{- else if .IsAwaitingAnswer}}
<div class="card">
  <h2>{{.Translate "signOff"}}</h2>
  <form method="post" action="?#answer">
    <p>{{.Translate "statement"}}</p>
    <label for="name">{{.Translate "page.nameLabel"}}</label>
    <input id="name" name="name" value="{{.Form.Name}}" autocomplete="name" required
      {{- if .Form.NameError}} aria-invalid="true" aria-describedby="name-error"{{end}}>
    {{- with .Form.NameError}}<p class="error" id="name-error" role="alert">{{$.Translate .}}</p>{{end}}
    <button class="button" name="answer" value="sign">{{.Translate "page.sign"}}</button>
  </form>
  <details{{if .Form.CommentError}} open{{end}}>
    <summary>{{.Translate "page.somethingWrong"}}</summary>
    <form method="post" action="?#answer">
      <label for="comment">{{.Translate "page.commentLabel"}}</label>
      <textarea id="comment" name="comment" rows="4" required
        {{- if .Form.CommentError}} aria-invalid="true" aria-describedby="comment-error"{{end}}>{{.Form.Comment}}</textarea>
      {{- with .Form.CommentError}}<p class="error" id="comment-error" role="alert">{{$.Translate .}}</p>{{end}}
      <button class="button danger" name="answer" value="dispute">{{.Translate "page.dispute"}}</button>
    </form>
  </details>
</div>
{{- else}}
<div class="card" role="status">
  <h2>{{.Translate "page.closedTitle"}}</h2>
  <p>{{.Translate "page.closedBody"}}</p>
</div>
{{- end}}
{{end}}
