package: api
output: internal/httpapi/api/server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: roundmate/server/internal/domain
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket upgrade needs the http.ResponseWriter, which a strict handler does not receive.
  exclude-operation-ids: [openSocket]
