package testserver

import (
	"bufio"
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"doorbook/server/internal/store"
)

// streamTimeout is shorter than the heartbeat interval, so a heartbeat cannot stand in for a missing event.
const streamTimeout = 15 * time.Second

// Stream is an open connection to GET /leads/stream.
type Stream struct {
	lines *bufio.Scanner
}

// OpenStream connects the agent to the event stream of instance, until the test ends.
func (a *Agent) OpenStream(t testing.TB, instance *Server) *Stream {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), streamTimeout)
	t.Cleanup(cancel)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, instance.URL+"/leads/stream", http.NoBody)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+a.IssueAccessToken(t))
	response, err := httpClient.Do(request) //nolint:bodyclose // The cleanup function closes it.
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(t, "text/event-stream", response.Header.Get("Content-Type"))
	return &Stream{lines: bufio.NewScanner(response.Body)}
}

// ReadEvent returns the data of the next change event, and false when the server has closed the stream.
func (s *Stream) ReadEvent(t testing.TB) (position store.FeedPosition, isOpen bool) {
	t.Helper()
	for s.lines.Scan() {
		if s.lines.Text() == "event: change" && s.lines.Scan() {
			require.NoError(t, json.Unmarshal([]byte(strings.TrimPrefix(s.lines.Text(), "data: ")), &position))
			return position, true
		}
	}
	require.NoError(t, s.lines.Err())
	return position, false
}

// WaitForVersion reads events until one carries syncVersion or a later one.
func (s *Stream) WaitForVersion(t testing.TB, syncVersion int64) {
	t.Helper()
	for {
		position, isOpen := s.ReadEvent(t)
		require.True(t, isOpen, "the stream closed before syncVersion %d", syncVersion)
		if position.SyncVersion >= syncVersion {
			return
		}
	}
}
