<!doctype html>
<html lang="{{.Language}}">
<head>
  {{template "head"}}
  <title>{{.Translate (print .MessageID ".title")}}</title>
</head>
<body>
  <main class="notice">
    {{template "brand"}}
    <div class="card">
      <h1>{{.Translate (print .MessageID ".title")}}</h1>
      <p>{{.Translate (print .MessageID ".body")}}</p>
    </div>
  </main>
</body>
</html>
