version: '2'

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [roundmate/server]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - misspell
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
    rules:
      # The harness checks errors on other goroutines and in clean-ups, where require must not run.
      - { path: internal/apitest/, linters: [testifylint], text: require-error }
  settings:
    exhaustive:
      # A map of an enumeration, such as the error-to-status table, must list every value.
      check: [switch, mapliteral]
      default-signifies-exhaustive: true
    # Imports point one way: cmd → app → httpapi, realtime, jobs → service → database → domain.
    depguard:
      rules:
        release:
          files: ['**/cmd/server/**', '**/internal/**', '!**/internal/apitest/**', '!$test']
          deny:
            - { pkg: roundmate/server/dev, desc: the release builds without dev }
            - { pkg: roundmate/server/internal/apitest, desc: only tests use the harness }
        transports:
          files:
            ['**/internal/httpapi/**', '**/internal/realtime/**', '**/internal/jobs/**', '!$test']
          deny:
            - { pkg: roundmate/server/internal/app, desc: app imports the transports }
            - { pkg: roundmate/server/internal/database, desc: transports call the service }
            - { pkg: github.com/jackc/pgx, desc: transports call the service }
        service:
          files: ['**/internal/service/**', '!$test']
          deny:
            - { pkg: roundmate/server/internal/app, desc: app imports the service }
            - { pkg: roundmate/server/internal/httpapi, desc: transports import the service }
            - { pkg: roundmate/server/internal/realtime, desc: transports import the service }
            - { pkg: roundmate/server/internal/jobs, desc: transports import the service }
            - { pkg: github.com/gin-gonic/gin, desc: HTTP belongs in httpapi }
        adapters:
          files:
            - '**/internal/{config,database,logging,mail,media,push,ratelimit,token}/**'
            - '!$test'
          list-mode: lax
          allow: [roundmate/server/internal/domain]
          deny:
            - { pkg: roundmate/server/, desc: adapters import only domain }
        domain:
          files: ['**/internal/domain/**', '!$test']
          deny:
            - { pkg: roundmate/server, desc: domain imports no other package of the server }
            - { pkg: github.com/jackc/pgx, desc: domain performs no I/O }
            - { pkg: github.com/redis, desc: domain performs no I/O }
            - { pkg: net/http, desc: domain performs no I/O }
            - { pkg: os, desc: domain performs no I/O }
