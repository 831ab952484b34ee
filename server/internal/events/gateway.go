package events

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"reedwell/server/api"
	"reedwell/server/internal/apperror"
)

// subscribeTimeout covers the arrival of the first message and the check of its token.
const subscribeTimeout = 10 * time.Second

// Identity is the bearer of an access token. The zero value is a signed-out reader.
type Identity struct {
	AccountID     uuid.UUID
	AuthSessionID uuid.UUID
	// ExpiresIn is the remaining lifetime of the token.
	ExpiresIn time.Duration
}

// Authenticator returns the bearer of accessToken, or apperror.ErrUnauthorized.
type Authenticator func(ctx context.Context, accessToken string) (Identity, error)

// Gateway serves a Broker's events on WebSocket connections.
type Gateway struct {
	hub          *hub
	authenticate Authenticator
	logger       *slog.Logger

	mutex       sync.Mutex
	isClosed    bool
	connections map[*websocket.Conn]context.CancelCauseFunc
	handlers    sync.WaitGroup
}

// NewGateway returns a Gateway for the events of broker.
func NewGateway(broker *Broker, authenticate Authenticator, logger *slog.Logger) *Gateway {
	return &Gateway{
		hub:          broker.hub,
		authenticate: authenticate,
		logger:       logger,
		connections:  map[*websocket.Conn]context.CancelCauseFunc{},
	}
}

// Serve sends events on socket until either side ends the connection, and closes socket.
func (g *Gateway) Serve(ctx context.Context, socket *websocket.Conn) {
	ctx, disconnect := context.WithCancelCause(ctx)
	defer disconnect(nil)
	if !g.addConnection(socket, disconnect) {
		closeSocket(socket, errServerStopping)
		return
	}
	defer g.removeConnection(socket)

	firstMessage := make(chan []byte, 1)
	go func() {
		readMessages(socket, firstMessage)
		disconnect(nil)
	}()

	identity, err := g.identifyClient(ctx, firstMessage)
	if err != nil {
		closeSocket(socket, err)
		return
	}
	if identity.AccountID != uuid.Nil {
		expiryTimer := time.AfterFunc(identity.ExpiresIn, func() { disconnect(errUnauthorized) })
		defer expiryTimer.Stop()
	}
	subscription := g.hub.subscribe(identity, disconnect)
	defer g.hub.unsubscribe(subscription)
	closeSocket(socket, writeEvents(ctx, socket, subscription.events))
}

// Close ends every connection and waits for them, which http.Server.Shutdown does not.
func (g *Gateway) Close() {
	g.mutex.Lock()
	g.isClosed = true
	for _, disconnect := range g.connections {
		disconnect(errServerStopping)
	}
	g.mutex.Unlock()
	g.handlers.Wait()
}

// identifyClient waits for the contract's SubscribeMessage and checks its token.
func (g *Gateway) identifyClient(ctx context.Context, firstMessage <-chan []byte) (Identity, error) {
	ctx, cancel := context.WithTimeoutCause(ctx, subscribeTimeout, errNoSubscribeMessage)
	defer cancel()

	var request struct {
		Token *string `json:"token"`
	}
	select {
	case <-ctx.Done():
		return Identity{}, context.Cause(ctx)
	case data := <-firstMessage:
		if err := api.DecodeJSON(data, api.Schema("SubscribeMessage"), &request); err != nil {
			return Identity{}, errNoSubscribeMessage
		}
	}
	if request.Token == nil {
		return Identity{}, nil
	}

	identity, err := g.authenticate(ctx, *request.Token)
	if errors.Is(err, apperror.ErrUnauthorized) {
		return Identity{}, errUnauthorized
	}
	if err != nil {
		g.logger.Warn("token of a WebSocket not checked", "error", err)
		return Identity{}, errUnavailable
	}
	return identity, nil
}

func (g *Gateway) addConnection(socket *websocket.Conn, disconnect context.CancelCauseFunc) (isAdded bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.isClosed {
		return false
	}
	g.connections[socket] = disconnect
	g.handlers.Add(1)
	return true
}

func (g *Gateway) removeConnection(socket *websocket.Conn) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	delete(g.connections, socket)
	g.handlers.Done()
}
