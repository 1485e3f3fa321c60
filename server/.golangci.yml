version: '2'
linters:
  enable:
    [
      bodyclose,
      depguard,
      errorlint,
      gocritic,
      misspell,
      noctx,
      revive,
      testifylint,
      thelper,
      unconvert,
      unparam,
      usetesting,
    ]
  settings:
    misspell:
      ignore-rules: [cancelled, cancelling]
    thelper:
      tb: { name: false }
    depguard:
      rules:
        development-code:
          files: ['**/internal/**', '**/cmd/**', '!$test', '!**/testserver/**']
          deny:
            - { pkg: doorbook/server/dev, desc: production code imports no fake }
            - { pkg: doorbook/server/internal/testserver, desc: production code imports no test helper }
        queries:
          files: ['**/internal/**', '!**/store/**', '!**/testserver/**', '!$test']
          deny:
            - { pkg: gorm.io, desc: only store runs queries }
            - { pkg: github.com/jackc/pgx, desc: only store runs queries }
        transport:
          files:
            ['**/internal/**', '!**/api/**', '!**/web/**', '!**/httpx/**', '!**/app/**', '!**/testserver/**', '!$test']
          deny:
            - { pkg: github.com/labstack, desc: only the HTTP layer imports Echo }
            - { pkg: doorbook/server/internal/api, desc: imports run one way }
            - { pkg: doorbook/server/internal/web, desc: imports run one way }
            - { pkg: doorbook/server/internal/jobs, desc: imports run one way }
        lower-layers:
          files: ['**/internal/{store,model,payload,validation,config,auth,email,events,media}/**', '!$test']
          deny:
            - { pkg: doorbook/server/internal/service, desc: imports run one way }
        leaf-packages:
          files: ['**/internal/{model,auth,email,events,media}/**', '!$test']
          deny:
            - { pkg: doorbook/server/internal/store, desc: this package imports only model }
            - { pkg: doorbook/server/internal/config, desc: this package imports only model }
            - { pkg: doorbook/server/internal/payload, desc: this package imports only model }
formatters:
  enable: [gofmt]
