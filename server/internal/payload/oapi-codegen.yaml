package: payload
output: payload.gen.go
generate:
  models: true
additional-imports:
  - package: doorbook/server/internal/model
output-options:
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [CRM, PIN, IDs]
  exclude-tags: [handwritten]
