telemetry: off
extends:
  - recommended-strict
rules:
  # A `servers` entry would turn on Host validation in the server's request validator.
  no-empty-servers: off
  # Every operation declares its errors as the `default` response.
  operation-4xx-response: off
  # No operation references the WebSocket frames.
  no-unused-components: off
  info-license: off
