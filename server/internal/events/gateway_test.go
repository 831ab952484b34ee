package events_test

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"reedwell/server/internal/events"
)

// These tests cover the timeouts, in synctest's simulated time. The rest of the package is tested
// through the router, in package httpapi.

// pipeWriter lets the upgrader take over one end of a net.Pipe.
type pipeWriter struct {
	http.ResponseWriter

	connection net.Conn
}

func (w pipeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

type connection struct {
	client *websocket.Conn
	broker *events.Broker
}

func openConnection(t *testing.T) connection {
	t.Helper()
	logger := slog.New(slog.DiscardHandler)
	opened := connection{broker: events.NewBroker(nil, "test", logger)}
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		assert.NoError(t, err)
		socket, err := new(websocket.Upgrader).Upgrade(pipeWriter{httptest.NewRecorder(), serverEnd}, request, nil)
		assert.NoError(t, err)
		events.NewGateway(opened.broker, nil, logger).Serve(t.Context(), socket)
	}()

	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) {
		return clientEnd, nil
	}}
	client, response, err := dialer.DialContext(t.Context(), "ws://pipe/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = client.Close() })
	opened.client = client
	return opened
}

func openSubscription(t *testing.T) connection {
	t.Helper()
	opened := openConnection(t)
	require.NoError(t, opened.client.WriteMessage(websocket.TextMessage, []byte("{}")))
	_, _, err := opened.client.ReadMessage()
	require.NoError(t, err)
	return opened
}

func readUntilError(client *websocket.Conn) error {
	for {
		if _, _, err := client.ReadMessage(); err != nil {
			return err
		}
	}
}

func TestClientWithoutAFirstMessageIsDroppedAfterTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()

		err := readUntilError(openConnection(t).client)

		assert.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), "%v", err)
		assert.Equal(t, 10*time.Second, time.Since(startTime))
	})
}

func TestClientThatAnswersNoPingIsDroppedAfterAMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()
		opened := openSubscription(t)
		opened.client.SetPingHandler(func(string) error { return nil })

		require.Error(t, readUntilError(opened.client))

		assert.Equal(t, time.Minute, time.Since(startTime))
	})
}

func TestIdleClientThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		opened := openSubscription(t)
		time.AfterFunc(time.Hour, func() { opened.broker.PublishThreadChanged(uuid.New()) })

		_, message, err := opened.client.ReadMessage()

		require.NoError(t, err)
		assert.Contains(t, string(message), "thread_changed")
	})
}

func TestSlowClientIsDroppedWithoutDelayingThePublisher(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()
		opened := openSubscription(t)

		for range 5000 {
			opened.broker.PublishThreadChanged(uuid.New())
		}

		assert.Zero(t, time.Since(startTime))
		err := readUntilError(opened.client)
		assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "%v", err)
	})
}
