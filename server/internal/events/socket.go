package events

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"
)

const (
	maxMessageBytes = 4096
	writeTimeout    = 10 * time.Second
	pingInterval    = 25 * time.Second
	pongTimeout     = 60 * time.Second

	closeUnauthorized = 4401
)

// The causes for which the server closes a connection, with the contract's close codes.
var (
	errServerStopping     = &websocket.CloseError{Code: websocket.CloseGoingAway, Text: "server is stopping"}
	errNoSubscribeMessage = &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: "no SubscribeMessage"}
	errTooSlow            = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "client reads too slowly"}
	errUnavailable        = &websocket.CloseError{Code: websocket.CloseTryAgainLater, Text: "token could not be checked"}
	errUnauthorized       = &websocket.CloseError{Code: closeUnauthorized, Text: "token is invalid, expired or ended"}
)

// readMessages reads until the client closes the connection or stops answering pings. It passes on
// the first message, for which firstMessage must have room, and discards the others.
func readMessages(socket *websocket.Conn, firstMessage chan<- []byte) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxMessageBytes)
	socket.SetPongHandler(extendDeadline)
	if err := extendDeadline(""); err != nil {
		return
	}
	for isFirst := true; ; isFirst = false {
		_, data, err := socket.ReadMessage()
		if err != nil {
			return
		}
		if isFirst {
			firstMessage <- data
		}
	}
}

// writeEvents is the connection's single writer. It returns the cause for which it stopped.
func writeEvents(ctx context.Context, socket *websocket.Conn, events <-chan event) error {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case <-pingTicker.C:
			if err := socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
				return err
			}
		case outgoing := <-events:
			if err := socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
				return err
			}
			if err := socket.WriteJSON(outgoing); err != nil {
				return err
			}
		}
	}
}

// closeSocket closes socket, after a close frame if cause has a close code. The client may already
// be gone, so failures are ignored.
func closeSocket(socket *websocket.Conn, cause error) {
	if closeError, ok := errors.AsType[*websocket.CloseError](cause); ok {
		frame := websocket.FormatCloseMessage(closeError.Code, closeError.Text)
		_ = socket.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
	}
	_ = socket.Close()
}
