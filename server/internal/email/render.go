package email

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates/follow_up.* templates/crm_lead.*
var mailTemplateFiles embed.FS

var (
	mailTextTemplates = texttemplate.Must(texttemplate.ParseFS(mailTemplateFiles, "templates/*.txt"))
	mailHTMLTemplates = htmltemplate.Must(htmltemplate.ParseFS(mailTemplateFiles, "templates/*.html"))
)

// renderTemplates returns message with the parts that name.txt and name.html produce for view.
func renderTemplates(message Message, name string, view any) (Message, error) {
	var text, html strings.Builder
	err := errors.Join(mailTextTemplates.ExecuteTemplate(&text, name+".txt", view), mailHTMLTemplates.ExecuteTemplate(&html, name+".html", view))
	message.Text, message.HTML = text.String(), html.String()
	return message, err
}
