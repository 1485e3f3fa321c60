// Command doorbook is the production server.
package main

import (
	"os"

	"doorbook/server/internal/app"
)

func main() {
	os.Exit(app.Main(app.Options{}))
}
