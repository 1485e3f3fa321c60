// Command dev is the development server: the production wiring with the fakes passed in.
package main

import (
	"log/slog"
	"os"
	"strings"

	"doorbook/server/internal/app"
)

func main() {
	os.Exit(app.Main(app.Options{
		Logger:      slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		CORSOrigins: strings.Fields(os.Getenv("PREVIEW_ORIGINS")),
	}))
}
