<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F0F3F7;font:15px/1.6 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;color:#0D0D0D">
  <div style="max-width:480px;margin:0 auto;padding:28px;background:#FFFFFF;border-radius:16px">
    <p style="margin:0;font-size:18px;font-weight:700;color:#5B4CCC">Sitehour</p>
    <h1 style="margin:16px 0;font-size:22px;line-height:1.3">{{.Subject}}</h1>
    {{- range .Paragraphs}}
    <p style="margin:0 0 16px;color:#454545">{{.}}</p>
    {{- end}}
    {{- if .Code}}
    <p style="margin:0 0 16px;padding:16px;background:#E4E2FA;border-radius:16px;font:700 22px Menlo,Consolas,monospace;text-align:center;color:#5B4CCC">{{.Code}}</p>
    {{- end}}
    {{- if .ButtonURL}}
    <a href="{{.ButtonURL}}" style="display:block;padding:14px;background:#5B4CCC;border-radius:16px;font-weight:600;text-align:center;text-decoration:none;color:#FFFFFF">{{.ButtonLabel}}</a>
    {{- end}}
    {{- if .Footer}}
    <p style="margin:20px 0 0;font-size:13px;color:#606060">{{.Footer}}</p>
    {{- end}}
  </div>
</body>
</html>
