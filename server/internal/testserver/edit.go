package testserver

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
)

// PatchListing changes a listing.
func (a *Agent) PatchListing(t testing.TB, listingID uuid.UUID, patch JSON) model.Listing {
	t.Helper()
	return Decode[model.Listing](t, a.Request(t, http.MethodPatch, "/listings/"+listingID.String(), patch))
}

// PatchVisitor changes a visitor.
func (a *Agent) PatchVisitor(t testing.TB, visitorID uuid.UUID, patch JSON) model.Visitor {
	t.Helper()
	return Decode[model.Visitor](t, a.Request(t, http.MethodPatch, "/visitors/"+visitorID.String(), patch))
}

// Delete sends a DELETE request and requires the status 204.
func (a *Agent) Delete(t testing.TB, path string) {
	t.Helper()
	response := a.Request(t, http.MethodDelete, path, nil)
	require.Equal(t, http.StatusNoContent, response.Status, "body: %s", response.Body)
}

// CountConcurrentStatuses calls send requestCount times at once, and counts the responses by status.
func CountConcurrentStatuses(requestCount int, send func() Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = send().Status })
	}
	requests.Wait()

	statusCounts := map[int]int{}
	for _, status := range statuses {
		statusCounts[status]++
	}
	return statusCounts
}
