// Package migrations embeds the schema migrations.
package migrations

import "embed"

// Files holds the numbered up and down migrations.
//
//go:embed *.sql
var Files embed.FS
