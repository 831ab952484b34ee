package apitest

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"reedwell/server/api"
	"reedwell/server/internal/testenv"
)

// Socket is a device's connection to /events.
type Socket struct {
	*websocket.Conn

	t testing.TB
}

// OpenSocket connects to /events and sends nothing.
func (c *Client) OpenSocket() Socket {
	c.t.Helper()
	connection, response, err := new(websocket.Dialer).DialContext(c.t.Context(), "ws://"+c.server.Address+"/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	return Socket{Conn: connection, t: c.t}
}

// Subscribe connects to /events, sends the device's token if it has one, and waits for ready.
func (c *Client) Subscribe() Socket {
	c.t.Helper()
	message := Object{}
	if c.Token != "" {
		message["token"] = c.Token
	}
	socket := c.OpenSocket()
	require.NoError(c.t, socket.WriteJSON(message))
	require.Equal(c.t, Object{"type": "ready"}, socket.ReadEvent())
	return socket
}

// ReadEvent waits for the next event, and checks it against the contract.
func (s Socket) ReadEvent() Object {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(testenv.Timeout)))
	var event Object
	require.NoError(s.t, s.ReadJSON(&event))
	require.NoError(s.t, api.Schema("ServerEvent").VisitJSON(event))
	return event
}

// ReadCloseCode waits for the next message, which must be a close frame.
func (s Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.SetReadDeadline(time.Now().Add(testenv.Timeout)))
	_, _, err := s.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
