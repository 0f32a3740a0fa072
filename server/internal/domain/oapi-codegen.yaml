package: domain
output: internal/domain/models.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # No operation references the WebSocket payloads.
  skip-prune: true
