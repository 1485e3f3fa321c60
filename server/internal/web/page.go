package web

import (
	"bytes"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"path"
	"strings"

	"github.com/labstack/echo/v5"
)

//go:embed templates assets
var embeddedFiles embed.FS

const basePolicy = "default-src 'none'; img-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// pageTemplate is one page. Its stylesheets and scripts are inlined, so it loads in one round trip,
// and its Content-Security-Policy allows them by hash.
type pageTemplate struct {
	template *template.Template
	policy   string
}

// parsePage combines templates/<name> with the layout. assetNames are .css and .js files in assets/.
func parsePage(name string, assetNames ...string) pageTemplate {
	stylesheet := readAsset("theme.css") + readAsset("components.css")
	var scripts []template.JS
	var scriptHashes []string
	for _, assetName := range assetNames {
		source := readAsset(assetName)
		if path.Ext(assetName) == ".css" {
			stylesheet += source
			continue
		}
		scripts, scriptHashes = append(scripts, template.JS(source)), append(scriptHashes, hashSource(source))
	}

	policy := basePolicy + "; style-src " + hashSource(stylesheet)
	if len(scripts) > 0 {
		policy += "; script-src " + strings.Join(scriptHashes, " ")
	}
	layout := template.New("layout.html").Funcs(templateFunctions).Funcs(template.FuncMap{
		"getStylesheet": func() template.CSS { return template.CSS(stylesheet) },
		"listScripts":   func() []template.JS { return scripts },
	})
	return pageTemplate{
		template: template.Must(layout.ParseFS(embeddedFiles, "templates/layout.html", "templates/partials.html", "templates/"+name)),
		policy:   policy,
	}
}

func (p pageTemplate) render(c *echo.Context, status int, data any) error {
	var body bytes.Buffer
	if err := p.template.Execute(&body, data); err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	header := c.Response().Header()
	header.Set(echo.HeaderContentSecurityPolicy, p.policy)
	header.Set(echo.HeaderXContentTypeOptions, "nosniff")
	header.Set(echo.HeaderXFrameOptions, "DENY")
	header.Set(echo.HeaderReferrerPolicy, "same-origin")
	if header.Get(echo.HeaderCacheControl) == "" {
		// Unlike no-store, no-cache lets the Back button restore a form with its values and its id.
		header.Set(echo.HeaderCacheControl, "private, no-cache")
	}
	return c.HTMLBlob(status, body.Bytes())
}

// readAsset panics when name is not embedded. It normalizes line breaks as a browser does before hashing.
func readAsset(name string) string {
	content, err := embeddedFiles.ReadFile("assets/" + name)
	if err != nil {
		panic(err)
	}
	return strings.ReplaceAll(string(content), "\r\n", "\n")
}

func hashSource(source string) string {
	digest := sha256.Sum256([]byte(source))
	return "'sha256-" + base64.StdEncoding.EncodeToString(digest[:]) + "'"
}
