{{/* Addresses are relative, since PUBLIC_URL can have a path. */}}
{{define "head"}}
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex, nofollow">
  <link rel="icon" href="assets/logo.svg">
  <link rel="stylesheet" href="assets/sign-off.css">
{{end}}
{{define "brand"}}<p class="brand"><img src="assets/logo.svg" alt="" width="28" height="28">Sitehour</p>{{end}}
