package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"doorbook/server/internal/model"
)

// JSON is a request body.
type JSON = map[string]any

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// httpClient follows no redirect, and keeps no idle connection that would delay the shutdown.
var httpClient = &http.Client{
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Request sends a request without a token. A body of type []byte is sent as it is, and any other as JSON.
// headers alternates names and values. The response to an API operation must match openapi.yaml.
func (s *Server) Request(t testing.TB, method, path string, body any, headers ...string) Response {
	t.Helper()
	encodedBody, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		encodedBody, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, s.URL+path, bytes.NewReader(encodedBody))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}

	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer func() { assert.NoError(t, httpResponse.Body.Close()) }()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}
	assertContract(t, request, response)
	return response
}

// Decode requires the status 200 and decodes the body.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, "body: %s", response.Body)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireError requires an error response with expectedStatus and expectedCode, and returns its body.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode string) model.Error {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
	var body model.Error
	require.NoError(t, json.Unmarshal(response.Body, &body))
	require.Equal(t, expectedCode, body.Code)
	return body
}
