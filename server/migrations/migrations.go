// Package migrations embeds the numbered SQL files that define the schema.
package migrations

import "embed"

// Files holds every migration, in goose's format.
//
//go:embed *.sql
var Files embed.FS
