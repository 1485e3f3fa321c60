package api

import (
	"context"

	"doorbook/server/internal/model"
	"doorbook/server/internal/payload"
)

// GetSyncPage handles GET /sync.
func (h *Handler) GetSyncPage(ctx context.Context, request GetSyncPageRequestObject) (GetSyncPageResponseObject, error) {
	var sinceText string
	payload.ApplyOptional(&sinceText, request.Params.Since)
	since, err := model.ParseCursor(sinceText)
	if err != nil {
		return nil, err
	}
	page, err := h.store.ListChanges(ctx, getAgentID(ctx), since)
	if err != nil {
		return nil, err
	}

	now := h.now()
	for index, openHouse := range page.OpenHouses {
		page.OpenHouses[index] = openHouse.WithStatus(now)
	}
	for index, visitor := range page.Visitors {
		page.Visitors[index] = visitor.Redact()
	}
	return GetSyncPage200JSONResponse{
		Cursor:            page.Cursor.String(),
		Epoch:             page.Cursor.Epoch,
		HasMore:           page.Cursor.PagedVersion < page.Cursor.Version,
		IsReset:           page.IsReset,
		ServerSettings:    h.buildServerSettings(),
		Agent:             page.Agent.WithPlan(now),
		Listings:          ensureSlice(page.Listings),
		Photos:            ensureSlice(page.Photos),
		QuestionSets:      ensureSlice(page.QuestionSets),
		ArchivedQuestions: ensureSlice(page.ArchivedQuestions),
		EmailTemplates:    ensureSlice(page.EmailTemplates),
		OpenHouses:        ensureSlice(page.OpenHouses),
		Suppressions:      ensureSlice(page.Suppressions),
		Visitors:          ensureSlice(page.Visitors),
		EmailMessages:     ensureSlice(page.EmailMessages),
		Tombstones:        ensureSlice(page.Tombstones),
	}, nil
}

// ensureSlice makes a nil slice encode as [] instead of null.
func ensureSlice[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}
