package: api
output: server.gen.go
generate:
  echo5-server: true
  strict-server: true
additional-imports:
  - package: doorbook/server/internal/payload
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [CRM, PIN, IDs]
  exclude-tags: [handwritten]
