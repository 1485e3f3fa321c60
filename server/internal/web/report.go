package web

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"doorbook/server/internal/model"
)

var reportTemplate = parsePage("report.html", "report.css", "printButton.js")

type reportPage struct {
	openHousePage
	Report model.Report
}

func (h *Handler) showReport(c *echo.Context) error {
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	c.Response().Header().Set("X-Robots-Tag", "noindex")
	source, err := h.getReportSource(c)
	if errors.Is(err, model.ErrNotFound) {
		return renderMessage(c, http.StatusNotFound, messagePage{
			Title: "This report is no longer available",
			Text:  "Ask your agent for a new link.",
		})
	}
	if err != nil {
		return err
	}
	page, err := h.loadOpenHousePage(c.Request().Context(), source.OpenHouse)
	if err != nil {
		return err
	}
	return reportTemplate.render(c, http.StatusOK, reportPage{page, model.BuildReport(source)})
}

func (h *Handler) getReportSource(c *echo.Context) (model.ReportSource, error) {
	reportToken, err := readLinkToken(c, "reportToken")
	if err != nil {
		return model.ReportSource{}, err
	}
	return h.store.GetReportSource(c.Request().Context(), reportToken)
}
