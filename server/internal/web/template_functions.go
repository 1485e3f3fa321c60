package web

import (
	"fmt"
	"html/template"
	"net/url"
	"strings"

	"doorbook/server/internal/model"
)

var templateFunctions = template.FuncMap{
	"formatCount":    model.FormatCount,
	"formatDecimal":  model.FormatDecimal,
	"formatPhone":    model.FormatPhone,
	"formatPrice":    model.FormatPrice,
	"formatDay":      formatDay,
	"formatHours":    formatHours,
	"formatStart":    formatStart,
	"buildSourceSet": buildSourceSet,
	"escapeMailbox":  url.PathEscape,
	"renderIcon":     renderIcon,
	"scaleCount":     scaleCount,
	"getPosition":    func(index int) int { return index + 1 },
}

// renderIcon returns assets/icons/<name>.svg.
func renderIcon(name string) template.HTML {
	return template.HTML(readAsset("icons/" + name + ".svg"))
}

// buildSourceSet lists each size of photo with its width. Sizes that a small original makes equal appear once.
func buildSourceSet(photo model.Photo) string {
	var candidates []string
	longerEdge, previousWidth := max(photo.Width, photo.Height, 1), 0
	for _, size := range []model.PhotoSize{model.PhotoThumbnail, model.PhotoMedium, model.PhotoLarge} {
		if width := photo.Width * min(model.PhotoMaxEdges[size], longerEdge) / longerEdge; width > previousWidth {
			candidates, previousWidth = append(candidates, fmt.Sprintf("%s %dw", photo.URLPath(size), width)), width
		}
	}
	return strings.Join(candidates, ", ")
}

// scaleCount returns the length of a bar that is fullLength long at fullScale. Only a count of 0 has no length.
func scaleCount(count, fullScale, fullLength int) int {
	if count == 0 {
		return 0
	}
	return max(count*fullLength/fullScale, 2)
}
