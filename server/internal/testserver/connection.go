package testserver

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// Connection is a request whose body the test sends step by step, or never.
type Connection struct {
	socket net.Conn
	reader *bufio.Reader
}

// SendRequestHead opens a connection and sends requestLine, such as "PUT /path", with headerLines.
func (s *Server) SendRequestHead(t testing.TB, requestLine string, headerLines ...string) *Connection {
	t.Helper()
	socket, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(s.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetDeadline(time.Now().Add(streamTimeout)))

	connection := &Connection{socket: socket, reader: bufio.NewReader(socket)}
	connection.SendText(t, requestLine+" HTTP/1.1\r\nHost: doorbook.example\r\n"+strings.Join(headerLines, "\r\n")+"\r\n\r\n")
	return connection
}

// SendText writes text to the connection.
func (c *Connection) SendText(t testing.TB, text string) {
	t.Helper()
	_, err := io.WriteString(c.socket, text)
	require.NoError(t, err)
}

// ReadResponse reads the next response, which may be an interim one.
func (c *Connection) ReadResponse(t testing.TB) Response {
	t.Helper()
	response, err := http.ReadResponse(c.reader, nil)
	require.NoError(t, err)
	defer func() { assert.NoError(t, response.Body.Close()) }()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}
}
