package: api
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
additional-imports:
  - package: sitehour/server/internal/calendar
  - package: sitehour/server/internal/hours
